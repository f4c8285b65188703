import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";

import { type Gap, GAPS } from "../domain/gaps";
import { useGapWording } from "../hooks/use-gap-wording";
import { REMEDIES } from "../requests";

type Props = { gap: Gap; onDismiss?: () => void };

/** The numbered steps that close a gap, and the button that starts them. */
export function GapRemedy({ gap, onDismiss }: Props) {
  const { t } = useTranslation();
  const { steps, action } = useGapWording(gap);
  const remedy = REMEDIES[GAPS[gap].remedy];
  const { mutate, isPending } = useMutation({ mutationFn: remedy });
  return (
    <>
      {steps.length > 0 && (
        <View role="list" className="gap-1.5">
          {steps.map((step, index) => (
            <View key={step} role="listitem" className="flex-row gap-2.5">
              <Label size="small" tone="muted" className="min-w-5 text-center font-semibold">
                {index + 1}
              </Label>
              <Label size="small" className="flex-1">
                {step}
              </Label>
            </View>
          ))}
        </View>
      )}
      {(remedy || onDismiss) && (
        <View className="flex-row flex-wrap gap-2">
          {remedy && <Button label={action} busy={isPending} onPress={mutate} className="grow" />}
          {onDismiss && (
            <Button look="secondary" label={t("dismiss")} onPress={onDismiss} className="grow" />
          )}
        </View>
      )}
    </>
  );
}
