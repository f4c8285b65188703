import { useNavigation } from "@react-navigation/native";
import { deviceDateAt, printDate } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { Row } from "@/src/components/row";

import { RestoreButton } from "./restore-button";
import { StoreLink } from "./store-link";
import { billing } from "../billing/billing";
import { useEntitlement } from "../hooks/use-entitlement";

export function PlanCard() {
  const { t } = useTranslation(["pro", "common"]);
  const navigation = useNavigation();
  const { plan, expiresAt, inTrial } = useEntitlement();

  function describeTerm(): string {
    if (expiresAt === null) return t("status.lifetime");
    // Play tells no end date: what is held is only the app's own offline allowance.
    if (billing.seller === "google") return t("status.active");
    const date = printDate(deviceDateAt(expiresAt), t("common:dates.medium"));
    return t(inTrial ? "status.trialUntil" : "status.paidUntil", { date });
  }

  return (
    <Card className="py-1.5">
      {plan === "none" ? (
        <View className="gap-1">
          <Row icon="receipt-outline" title={t("status.free")} detail={t("status.freeHint")} />
          <Button label={t("status.see")} onPress={() => navigation.navigate("Paywall")} />
        </View>
      ) : (
        <Row
          icon="ribbon-outline"
          tone="accent"
          title={t("status.pro", { plan: t(`plans.${plan}`) })}
          detail={describeTerm()}
        />
      )}
      {expiresAt !== null && <StoreLink label={t("status.manage")} page="subscriptions" />}
      <RestoreButton />
    </Card>
  );
}
