import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Waiting } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { Notice } from "@/src/components/notice";
import { Screen, ScreenBody } from "@/src/components/screen";
import { billing } from "@/src/features/pro/billing/billing";
import { Checkout } from "@/src/features/pro/components/checkout";
import { PerkList } from "@/src/features/pro/components/perk-list";
import { PlanList } from "@/src/features/pro/components/plan-list";
import { RestoreButton } from "@/src/features/pro/components/restore-button";
import { SmallPrint } from "@/src/features/pro/components/small-print";
import { Specimens } from "@/src/features/pro/components/specimens";
import type { PlanId } from "@/src/features/pro/domain/billing";
import { useIsPro } from "@/src/features/pro/hooks/use-entitlement";
import { usePlans } from "@/src/features/pro/hooks/use-store";

export function PaywallScreen() {
  const { t } = useTranslation(["pro", "common"]);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const { data: plans, isFetching, refetch } = usePlans();
  const [chosenId, setChosenId] = useState<PlanId>("yearly");
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];

  // Whichever way Pro arrives: a purchase, a restore, or an approval from elsewhere.
  useEffect(() => {
    if (isPro && isFocused) navigation.goBack();
  }, [isPro, isFocused, navigation]);

  return (
    <Screen title={t("title")} exit="close">
      <ScreenBody>
        <Specimens />
        <PerkList />
        {billing.seller === "standIn" && (
          <Notice icon="flask-outline" title={t("standIn")} message={t("standInHint")} />
        )}
        {plans && chosen ? (
          <PlanList plans={plans} chosenId={chosen.id} onChoose={setChosenId} />
        ) : isFetching ? (
          <Waiting />
        ) : (
          <Notice icon="cloud-offline-outline" title={t("noPlans")} message={t("noPlansHint")}>
            <Button label={t("common:retry")} onPress={refetch} />
          </Notice>
        )}
        <RestoreButton />
        <SmallPrint />
      </ScreenBody>
      {chosen && <Checkout plan={chosen} />}
    </Screen>
  );
}
