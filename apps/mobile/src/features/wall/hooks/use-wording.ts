import { printRoundDistance } from "@route-receipt/wall";
import { printDate, printNumber, type Totals, type Workout } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { useSettings } from "@/src/features/settings/hooks/use-settings";

/** The phrases that several parts of the wall put together in the same way. */
export function useWording() {
  const { t } = useTranslation(["wall", "common"]);
  const { units } = useSettings();
  const routes = (count: number) => t("routes", { count, number: printNumber(count) });
  const distance = ({ distanceM }: Pick<Workout, "distanceM">) =>
    printRoundDistance(distanceM ?? 0, units);
  const city = ({ cityName }: Pick<Workout, "cityName">) => cityName ?? t("common:unknownCity");
  return {
    routes,
    distance,
    city,
    totals: (totals: Totals) => `${routes(totals.count)} · ${distance(totals)}`,
    /** For a screen reader. */
    route: (workout: Workout) =>
      [
        t(`common:types.${workout.type}`),
        distance(workout),
        printDate(workout.localDate, t("common:dates.long")),
        city(workout),
      ].join(", "),
  };
}
