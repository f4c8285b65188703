import { type LocalDate, printDate } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/button";

import { useLatestWorkout } from "../hooks/use-workouts";

type Props = { before: LocalDate; onGo: (date: LocalDate) => void };

/** The way from an empty day or period to the last one that has something to show. */
export function LastWorkoutButton({ before, onGo }: Props) {
  const { t } = useTranslation();
  const date = useLatestWorkout(before).data?.localDate;
  if (!date) return null;
  return (
    <Button
      look="secondary"
      icon="arrow-undo-outline"
      label={t("lastWorkout", { date: printDate(date, t("dates.medium")) })}
      onPress={() => onGo(date)}
    />
  );
}
