import { addDays, periodAround, printDate } from "@route-receipt/workout";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Stepper } from "@/src/components/stepper";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { useWorkoutsIn } from "@/src/features/workouts/hooks/use-workouts";

import { DateJump } from "./date-jump";
import { type DateChoice, DateRow, WeekdayNames } from "./date-row";

const SWIPE_DISTANCE = 40;

export function DateStrip(choice: DateChoice) {
  const { t } = useTranslation(["home", "common"]);
  const { selected, today, onSelect } = choice;
  const week = periodAround("week", selected, useSettings().weekStart);
  const workouts = useWorkoutsIn(week).data ?? [];
  const [isJumping, setJumping] = useState(false);

  function stepWeek(steps: number) {
    const date = addDays(selected, 7 * steps);
    onSelect(date < today ? date : today);
  }
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => stepWeek(translationX > 0 ? -1 : 1));

  return (
    <View className="w-full max-w-column self-center px-1.5 pb-2">
      <Stepper kind="week" isAtLatest={week.last >= today} onStep={stepWeek}>
        <Pressable
          role="button"
          aria-label={t("jump")}
          onPress={() => setJumping(true)}
          className="min-h-11 flex-row items-center gap-1 px-3 active:opacity-60"
        >
          <Label size="strong" confined>
            {printDate(selected, t("common:dates.month"))}
          </Label>
          <Icon name="chevron-down" size={14} tone="muted" />
        </Pressable>
      </Stepper>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label={t("common:periods.day")}
          collapsable={false}
          className="gap-1"
        >
          <WeekdayNames week={week} />
          <DateRow week={week} workouts={workouts} {...choice} />
        </View>
      </GestureDetector>
      {isJumping && <DateJump {...choice} onClose={() => setJumping(false)} />}
    </View>
  );
}
