import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";

import { type ImportRun, openPrinting, startImport } from "../import-run";
import { pickFiles } from "../picking/pick-files";

type Props = { run: ImportRun };

/** Stays in reach below the list of skipped files, however long that is. */
export function ImportActions({ run }: Props) {
  const { t } = useTranslation("fileImport");
  const picking = useMutation({
    mutationFn: pickFiles,
    onSuccess: (selection) => void (selection && startImport(selection)),
  });
  const newestId = run.stage === "ended" ? run.outcome.newestId : null;

  return (
    <View className="w-full max-w-column gap-2 self-center p-4 pt-2">
      {newestId && (
        <Button
          icon="receipt-outline"
          label={t("printNewest")}
          onPress={() => openPrinting(newestId)}
        />
      )}
      {run.stage === "reading" ? (
        <Button look="secondary" label={t("stop")} onPress={run.stop} />
      ) : (
        <Button
          look={newestId ? "secondary" : "primary"}
          icon="folder-open-outline"
          label={t(run.stage === "idle" ? "choose" : "chooseMore")}
          busy={picking.isPending}
          onPress={picking.mutate}
        />
      )}
    </View>
  );
}
