import { type LocalDate, periodAround, printDate, shiftPeriod } from "@route-receipt/workout";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Label } from "@/src/components/label";
import { Sheet } from "@/src/components/sheet";
import { Stepper } from "@/src/components/stepper";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { useWorkoutsIn } from "@/src/features/workouts/hooks/use-workouts";

import { type DateChoice, DateRow, WeekdayNames } from "./date-row";

/** The most that a month can touch. Always drawing them all keeps the sheet's height still. */
const WEEKS = [0, 1, 2, 3, 4, 5];

type Props = DateChoice & { onClose: () => void };

export function DateJump({ selected, today, onSelect, onClose }: Props) {
  const { t } = useTranslation(["home", "common"]);
  const { weekStart } = useSettings();
  const [shown, setShown] = useState(selected);
  const month = periodAround("month", shown, weekStart);
  const firstWeek = periodAround("week", month.first, weekStart);
  const workouts = useWorkoutsIn(month).data ?? [];

  function stepMonths(steps: number) {
    const { first } = shiftPeriod(month, steps);
    setShown(first < today ? first : today);
  }
  function choose(date: LocalDate) {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet title={t("jump")} onClose={onClose}>
      <View className="-mx-2.5 gap-1">
        <View className="flex-row flex-wrap">
          <View className="min-w-44 grow">
            <Stepper kind="month" isAtLatest={month.last >= today} onStep={stepMonths}>
              <Label size="strong">{printDate(shown, t("common:dates.monthName"))}</Label>
            </Stepper>
          </View>
          <View className="min-w-32 grow">
            <Stepper
              kind="year"
              isAtLatest={periodAround("year", shown, weekStart).last >= today}
              onStep={(steps) => stepMonths(12 * steps)}
            >
              <Label size="strong">{printDate(shown, t("common:dates.year"))}</Label>
            </Stepper>
          </View>
        </View>
        <WeekdayNames week={firstWeek} />
        <View role="radiogroup" aria-label={printDate(shown, t("common:dates.month"))}>
          {WEEKS.map((week) => (
            <View key={week} className="h-12">
              <DateRow
                week={shiftPeriod(firstWeek, week)}
                within={month}
                workouts={workouts}
                selected={selected}
                today={today}
                onSelect={choose}
              />
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}
