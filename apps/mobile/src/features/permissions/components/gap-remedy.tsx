import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { NumberedSteps } from "@/src/components/numbered-steps";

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
      {steps.length > 0 && <NumberedSteps steps={steps} />}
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
