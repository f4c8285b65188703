import { useNavigation } from "@react-navigation/native";
import { printClock, printDistance, totalsOf, wallClock } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { Fault } from "@/src/components/blank-slate";
import { Card } from "@/src/components/card";
import { Row } from "@/src/components/row";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { useHiddenWorkouts, useWorkoutsIn } from "@/src/features/workouts/hooks/use-workouts";

import type { DateChoice } from "./date-row";
import { EmptyDay } from "./empty-day";
import { ReceiptCard } from "./receipt-card";

export function DayReceipts(choice: DateChoice) {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const { units } = useSettings();
  const date = choice.selected;
  const { data: workouts, error, refetch } = useWorkoutsIn({ first: date, last: date });
  const hidden = useHiddenWorkouts(date).filter(({ duplicateOf }) => !duplicateOf);
  if (error) return <Fault error={error} onRetry={refetch} />;
  if (!workouts) return null;

  const { count, distanceM, activeSeconds } = totalsOf(workouts);
  const totals = [
    t("dayTotals", { count }),
    distanceM > 0 && printDistance(distanceM, units),
    printClock(activeSeconds),
  ];
  return (
    <>
      {count === 0 && <EmptyDay {...choice} />}
      {count + hidden.length > 0 && (
        <Card className="py-1">
          {count > 0 && (
            <Row
              icon="receipt-outline"
              title={t("daySummary")}
              detail={totals.filter(Boolean).join(" · ")}
              onPress={() =>
                navigation.navigate("Tabs", { screen: "Summaries", params: { kind: "day", date } })
              }
            />
          )}
          {hidden.map(({ id, type, startMs, utcOffsetMinutes }) => (
            <Row
              key={id}
              icon="eye-off-outline"
              tone="muted"
              title={t("hidden", {
                type: t(`common:types.${type}`),
                time: wallClock(startMs, utcOffsetMinutes).format(t("common:dates.time")),
              })}
              onPress={() => navigation.navigate("Receipt", { workoutId: id })}
            />
          ))}
        </Card>
      )}
      {[...workouts].reverse().map((workout) => (
        <ReceiptCard key={workout.id} workout={workout} />
      ))}
    </>
  );
}
