import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";
import { ScreenBody } from "@/src/components/screen";
import { Illustration } from "@/src/features/onboarding/components/illustration";
import { PANELS } from "@/src/features/onboarding/steps";
import { useOnboarding } from "@/src/features/onboarding/use-onboarding";

export function OnboardingScreen() {
  const { t } = useTranslation("onboarding");
  const { top, bottom } = useSafeAreaInsets();
  const { steps, index, isBusy, next, skipPanels } = useOnboarding();
  const step = steps[index];
  const isPanel = index < PANELS.length;

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScreenBody tabIndex={0}>
        <Illustration step={step} />
        <View aria-live="polite" className="min-h-28 gap-1.5 px-1 pt-2">
          <Label role="heading" size="title">
            {t(`${step}.title`)}
          </Label>
          <Label tone="muted">{t(`${step}.message`)}</Label>
        </View>
      </ScreenBody>
      <View className="w-full max-w-column flex-row flex-wrap items-center justify-end gap-2 self-center px-4 pb-4">
        <View
          accessible
          role="img"
          aria-label={t("progress", { step: index + 1, count: steps.length })}
          className="grow flex-row gap-1.5 pl-1"
        >
          {steps.map((each) => (
            <View
              key={each}
              className={`h-1.5 rounded-full ${each === step ? "w-5 bg-accent" : "w-1.5 bg-muted"}`}
            />
          ))}
        </View>
        {index < PANELS.length - 1 && (
          <Button look="quiet" label={t("skip")} onPress={skipPanels} />
        )}
        <Button
          className="min-w-32"
          label={t(isPanel && index === steps.length - 1 ? "start" : "next")}
          busy={isBusy}
          onPress={next}
        />
      </View>
    </View>
  );
}
