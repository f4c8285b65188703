import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";
import { PolicySheet } from "@/src/features/privacy/components/policy-sheet";

import { StoreLink } from "./store-link";
import { billing } from "../billing/billing";

/** What the stores require beside a subscription. */
export function SmallPrint() {
  const { t } = useTranslation(["pro", "privacy"]);
  const [isPolicyOpen, setPolicyOpen] = useState(false);
  return (
    <View>
      <Label size="small" tone="muted">
        {t(`renewal.${billing.seller}`)}
      </Label>
      <View className="flex-row flex-wrap justify-center">
        <Button
          look="quiet"
          label={t("privacy:policy.title")}
          onPress={() => setPolicyOpen(true)}
        />
        <StoreLink label={t("termsOfUse")} page="terms" />
      </View>
      {isPolicyOpen && <PolicySheet onClose={() => setPolicyOpen(false)} />}
    </View>
  );
}
