import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";

import type { Plan, PlanId } from "../domain/billing";

type Props = { plans: readonly Plan[]; chosenId: PlanId; onChoose: (id: PlanId) => void };

export function PlanList({ plans, chosenId, onChoose }: Props) {
  const { t } = useTranslation("pro");
  return (
    <View role="radiogroup" aria-label={t("choosePlan")} className="gap-2">
      {plans.map(({ id, price, trialDays }) => {
        const isChosen = id === chosenId;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(id)}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-card border-2 bg-card px-3 py-1.5 active:opacity-70 ${isChosen ? "border-accent" : "border-card"}`}
          >
            <Icon
              name={isChosen ? "radio-button-on" : "radio-button-off"}
              tone={isChosen ? "accent" : "muted"}
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5">
              <View className="shrink">
                <Label size="strong">{t(`plans.${id}`)}</Label>
                {trialDays > 0 && (
                  <Label size="caption" tone="live">
                    {t("trial", { days: trialDays })}
                  </Label>
                )}
              </View>
              <Label size="strong" className="shrink">
                {t(`prices.${id}`, { price })}
              </Label>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
