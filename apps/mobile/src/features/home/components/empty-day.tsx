import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { BlankSlate } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { LastWorkoutButton } from "@/src/features/workouts/components/last-workout-button";
import { useLatestWorkout } from "@/src/features/workouts/hooks/use-workouts";

import { BlankRoll } from "./blank-roll";
import type { DateChoice } from "./date-row";

export function EmptyDay({ selected, today, onSelect }: DateChoice) {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const latest = useLatestWorkout().data;
  if (latest === undefined) return null;

  if (latest === null) {
    return (
      <BlankSlate picture={<BlankRoll />} title={t("first.title")} message={t("first.message")}>
        <Button
          look="secondary"
          icon="download-outline"
          label={t("first.import")}
          onPress={() => navigation.navigate("Import")}
        />
      </BlankSlate>
    );
  }
  return (
    <BlankSlate picture={<BlankRoll />} title={t(selected === today ? "rest.today" : "rest.other")}>
      <LastWorkoutButton before={selected} onGo={onSelect} />
    </BlankSlate>
  );
}
