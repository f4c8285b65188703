import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";

import { StoreReply } from "./store-reply";
import type { Plan } from "../domain/billing";
import { usePurchase } from "../hooks/use-store";

type Props = { plan: Plan };

/** Stays in view, so that what will be charged is always beside the button that charges it. */
export function Checkout({ plan: { id, price, trialDays } }: Props) {
  const { t } = useTranslation("pro");
  const { send, isBusy, end } = usePurchase();
  const charge = id === "lifetime" ? "lifetime" : trialDays > 0 ? "trial" : "subscription";
  return (
    <View className="border-t border-border bg-page">
      <View className="w-full max-w-column gap-2 self-center px-4 py-3">
        <StoreReply end={end} />
        <Button label={t("purchase")} busy={isBusy} onPress={() => send(id)} />
        <Label size="small" tone="muted" confined className="text-center">
          {t(`charge.${charge}`, { days: trialDays, price: t(`prices.${id}`, { price }) })}
        </Label>
      </View>
    </View>
  );
}
