import { useNavigation } from "@react-navigation/native";
import type { Workout } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/button";
import { Notice } from "@/src/components/notice";
import { useCopiesOf, useSetHidden } from "@/src/features/workouts/hooks/use-workouts";

type Props = { workout: Workout };

/** Says why a workout counts once, or not at all. */
export function WorkoutNotes({ workout }: Props) {
  const { t } = useTranslation("receipts");
  const navigation = useNavigation();
  const copies = useCopiesOf(workout);
  const setHidden = useSetHidden(workout.id);
  const keptId = workout.duplicateOf;

  if (keptId) {
    return (
      <Notice icon="git-merge-outline" title={t("copyTitle")} message={t("copyMessage")}>
        <Button
          look="secondary"
          label={t("openKept")}
          onPress={() => navigation.navigate("Receipt", { workoutId: keptId })}
        />
      </Notice>
    );
  }
  if (workout.hidden) {
    return (
      <Notice icon="eye-off-outline" title={t("edit.hiddenTitle")}>
        <Button look="secondary" label={t("edit.unhide")} onPress={() => setHidden(false)} />
      </Notice>
    );
  }
  if (copies.length === 0) return null;
  const sources = [...new Set(copies.map(({ sourceApp }) => sourceApp))].join(", ");
  return (
    <Notice
      icon="git-merge-outline"
      title={t("mergedTitle")}
      message={t("merged", { count: copies.length, sources })}
    />
  );
}
