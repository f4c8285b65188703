import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { explainFault } from "@/src/lib/faults";
import { navigator } from "@/src/lib/routes";
import { showToast } from "@/src/lib/toast";

import { startImport } from "../import-run";
import { droppedFiles } from "../picking/browser-files";

async function importDropped(transfer: DataTransfer): Promise<void> {
  const files = await droppedFiles(transfer);
  navigator.navigate("Import", undefined, { pop: true });
  await startImport({ files, release() {} });
}

/** Files dropped anywhere on the page are imported. */
export function DropTarget() {
  const { t } = useTranslation("fileImport");
  const [isHovering, setHovering] = useState(false);

  useEffect(() => {
    function follow(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      // Leaving for another element of the page is not leaving.
      setHovering(
        event.type === "dragover" || (event.type === "dragleave" && event.relatedTarget !== null),
      );
      if (event.type === "drop")
        importDropped(event.dataTransfer).catch((error: unknown) => showToast(explainFault(error)));
    }
    const listening = new AbortController();
    for (const type of ["dragover", "dragleave", "drop"] as const)
      window.addEventListener(type, follow, { signal: listening.signal });
    return () => listening.abort();
  }, []);

  if (!isHovering) return null;
  return (
    <View className="pointer-events-none absolute inset-0 bg-page p-4">
      <View className="grow items-center justify-center gap-2 rounded-card border-2 border-dashed border-accent">
        <Icon name="download-outline" size={40} tone="accent" />
        <Label size="heading">{t("drop")}</Label>
      </View>
    </View>
  );
}
