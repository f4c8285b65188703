import { useNavigation } from "@react-navigation/native";
import { printDate } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { BlankSlate } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { useLatestWorkout } from "@/src/features/workouts/hooks/use-workouts";

import { BlankRoll } from "./blank-roll";
import type { DateChoice } from "./date-row";

export function EmptyDay({ selected, today, onSelect }: DateChoice) {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const latest = useLatestWorkout().data;
  const previous = useLatestWorkout(selected).data;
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
      {previous && (
        <Button
          look="secondary"
          icon="arrow-undo-outline"
          label={t("rest.last", { date: printDate(previous.localDate, t("common:dates.medium")) })}
          onPress={() => onSelect(previous.localDate)}
        />
      )}
    </BlankSlate>
  );
}
