import { useTranslation } from "react-i18next";

import { Notice } from "@/src/components/notice";
import { damagedWorkoutIds } from "@/src/features/workouts/data/damage";
import { useSignal } from "@/src/lib/use-signal";

export function DamageNotice() {
  const { t } = useTranslation("home");
  const count = useSignal(damagedWorkoutIds).length;
  return (
    count > 0 && (
      <Notice
        icon="warning-outline"
        tone="error"
        title={t("damaged", { count })}
        message={t("damagedMessage")}
      />
    )
  );
}
