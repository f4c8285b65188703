import { printRoundDistance, printRouteCount, printTotals } from "@route-receipt/wall";
import { printDate, type Totals, type Workout } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { useLook } from "./use-look";

/** The phrases that several parts of the wall put together in the same way. */
export function useWording() {
  const { t } = useTranslation(["wall", "common"]);
  const { units, wording } = useLook();
  const routes = (count: number) => printRouteCount(count, wording);
  const distance = ({ distanceM }: Pick<Workout, "distanceM">) =>
    printRoundDistance(distanceM ?? 0, units);
  const city = ({ cityName }: Pick<Workout, "cityName">) => cityName ?? t("common:unknownCity");
  return {
    routes,
    distance,
    city,
    totals: (totals: Totals) => printTotals(totals, units, wording),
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
