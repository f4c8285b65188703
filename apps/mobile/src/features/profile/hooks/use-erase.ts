import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { store } from "@/db";
import { importRun } from "@/src/features/file-import/import-run";
import { isRecording } from "@/src/features/recorder/data/is-recording";
import { ask } from "@/src/lib/ask";
import { showToast } from "@/src/lib/toast";

import { eraseEverything } from "../erase";

export function useErase() {
  const { t } = useTranslation(["profile", "common"]);
  const { mutate, isPending } = useMutation({ mutationFn: eraseEverything });

  async function askToErase() {
    if (importRun.get().stage === "reading" || (await isRecording(store)))
      return showToast(t("erase.busy"));
    const answer = await ask({
      title: t("erase.title"),
      message: t("erase.message"),
      answers: [
        { id: "cancel", label: t("common:cancel") },
        { id: "erase", label: t("erase.confirm"), destructive: true },
      ],
    });
    if (answer === "erase") mutate();
  }

  return { askToErase, isErasing: isPending };
}
