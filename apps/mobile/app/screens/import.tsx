import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScreenBody } from "@/src/components/screen";
import { ImportActions } from "@/src/features/file-import/components/import-actions";
import { ImportIntro } from "@/src/features/file-import/components/import-intro";
import { ImportResult } from "@/src/features/file-import/components/import-result";
import { ReadingProgress } from "@/src/features/file-import/components/reading-progress";
import { dismissOutcome, importRun } from "@/src/features/file-import/import-run";
import { useSignal } from "@/src/lib/use-signal";

export function ImportScreen() {
  const { t } = useTranslation("fileImport");
  const run = useSignal(importRun);
  useEffect(() => dismissOutcome, []);

  return (
    <Screen title={t("title")} exit="back">
      <ScreenBody>
        {run.stage === "idle" && <ImportIntro />}
        {run.stage === "reading" && <ReadingProgress {...run.progress} />}
        {run.stage === "ended" && <ImportResult outcome={run.outcome} />}
      </ScreenBody>
      <ImportActions run={run} />
    </Screen>
  );
}
