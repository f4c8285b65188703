import { AppState } from "react-native";

import { store } from "@/db";
import { i18n } from "@/src/i18n";
import { createBreather } from "@/src/lib/breather";
import { explainFault } from "@/src/lib/faults";
import { navigator } from "@/src/lib/routes";
import { createSignal } from "@/src/lib/signal";
import { showToast } from "@/src/lib/toast";

import type { ImportOutcome, ImportProgress } from "./data/import-files";
import type { Selection } from "./picking/selection";

export type ImportRun =
  | { stage: "idle" }
  | { stage: "reading"; progress: ImportProgress; stop: () => void }
  | { stage: "ended"; outcome: ImportOutcome };

/** Lives outside the screen, so an import carries on while the user looks at other things. */
export const importRun = createSignal<ImportRun>({ stage: "idle" });

export function openPrinting(workoutId: string): void {
  navigator.navigate("Receipt", { workoutId, print: true });
}

/** Where every file simply went in, the receipt is the result. Anything else is read first. */
function announce({ ending, addedCount, mergedCount, skipped, newestId }: ImportOutcome): void {
  const isPlainSuccess = ending === "finished" && mergedCount === 0 && skipped.length === 0;
  if (navigator.getCurrentRoute()?.name !== "Import") {
    const action = {
      label: i18n.t("fileImport:seeResult"),
      onPress: () => navigator.navigate("Import"),
    };
    showToast(i18n.t(`fileImport:ending.${ending}`), action);
  } else if (isPlainSuccess && newestId) {
    if (addedCount > 1) showToast(i18n.t("fileImport:addedToast", { count: addedCount }));
    openPrinting(newestId);
  }
}

export async function startImport({ files, release }: Selection): Promise<void> {
  if (importRun.get().stage === "reading") {
    release();
    return showToast(i18n.t("fileImport:busy"));
  }
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  importRun.set({ stage: "reading", progress: { share: 0, foundCount: 0 }, stop });

  const breathe = createBreather();
  async function onProgress(progress: ImportProgress): Promise<void> {
    // Timers crawl or stand still in the background, where there is no screen to keep up.
    if (AppState.currentState !== "background")
      await breathe(() => importRun.set({ stage: "reading", progress, stop }));
  }

  try {
    // The parsers are not needed to start the app.
    const { importFiles } = await import("./data/import-files");
    const outcome = await importFiles(store, files, { signal: controller.signal, onProgress });
    importRun.set({ stage: "ended", outcome });
    announce(outcome);
  } catch (error) {
    importRun.set({ stage: "idle" });
    showToast(explainFault(error));
  } finally {
    release();
  }
}

/** The next visit to the screen starts afresh. */
export function dismissOutcome(): void {
  if (importRun.get().stage === "ended") importRun.set({ stage: "idle" });
}
