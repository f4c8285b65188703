import {
  datesIn,
  groupBy,
  isWithin,
  type LocalDate,
  type Period,
  printDate,
  type Workout,
} from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Label } from "@/src/components/label";
import { useTheme } from "@/src/components/theme/theme-scope";

export type DateChoice = {
  selected: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
};

type Props = DateChoice & {
  week: Period;
  workouts: Workout[];
  /** Dates outside it are left blank. */
  within?: Period;
};

export function WeekdayNames({ week }: { week: Period }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row">
      {datesIn(week).map((date) => (
        <Label key={date} size="caption" tone="muted" confined className="flex-1 text-center">
          {printDate(date, t("dates.shortWeekday"))}
        </Label>
      ))}
    </View>
  );
}

/** A week of circles, each filled with the colour of that day's longest workout. */
export function DateRow({ week, workouts, within = week, selected, today, onSelect }: Props) {
  const { t } = useTranslation(["home", "common"]);
  const { typeColours } = useTheme();
  const byDate = groupBy(workouts, ({ localDate }) => localDate);

  return (
    <View className="flex-row">
      {datesIn(week).map((date) => {
        if (!isWithin(within, date)) return <View key={date} className="flex-1" />;
        const [longest, ...others] = (byDate.get(date) ?? []).sort(
          (a, b) => b.activeSeconds - a.activeSeconds,
        );
        // A workout from a time zone ahead of the phone's can be dated tomorrow.
        const isFuture = date > today && !longest;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-checked={date === selected}
            aria-label={t("dateWithCount", {
              date: printDate(date, t("common:dates.full")),
              count: longest ? others.length + 1 : 0,
            })}
            disabled={isFuture}
            onPress={() => onSelect(date)}
            className={`flex-1 items-center active:opacity-60 ${isFuture ? "opacity-40" : "opacity-100"}`}
          >
            <View
              className={`h-11 w-11 items-center justify-center rounded-full border-2 ${date === selected ? "border-live" : "border-transparent"}`}
            >
              <View
                className="h-[35px] w-[35px] items-center justify-center rounded-full"
                style={longest && { backgroundColor: typeColours[longest.type] }}
              >
                <Label
                  size={date === today || longest ? "strong" : "body"}
                  tone={longest ? "on-accent" : date === today ? "live" : "text"}
                  confined
                >
                  {printDate(date, t("common:dates.dayOfMonth"))}
                </Label>
              </View>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
