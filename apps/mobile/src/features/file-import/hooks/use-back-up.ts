import { deviceDateAt } from "@route-receipt/workout";
import { useMutation } from "@tanstack/react-query";

import { store } from "@/db";
import { handOver } from "@/src/features/sharing/hand-over";
import { i18n } from "@/src/i18n";
import { showToast } from "@/src/lib/toast";

async function backUp(): Promise<void> {
  const { backupChunks, hasOwnWorkouts } = await import("../data/backup");
  if (!(await hasOwnWorkouts(store))) return showToast(i18n.t("fileImport:nothingToBackUp"));
  await handOver(`route-receipt-backup-${deviceDateAt(Date.now())}.jsonl`, backupChunks(store));
}

export function useBackUp() {
  return useMutation({ mutationFn: backUp });
}
