import { exportScale, printForPrinter, printReceipt } from "@route-receipt/receipt";

import { store } from "@/db";
import { useShare } from "@/src/features/sharing/use-share";
import { i18n } from "@/src/i18n";

import type { Receipt } from "./use-receipt";
import { readSubject } from "../data/read-subject";
import { type ExportFormat, fileNameOf, perksOf, workoutIdsIn } from "../domain/receipt-order";
import { capturePng } from "../export/capture";

export function useShareReceipt({ order, subject, options }: Receipt): {
  shareAs: (format: ExportFormat) => void;
  isSharing: boolean;
} {
  const { mutate, isPending } = useShare();
  const shareAs = (format: ExportFormat) =>
    mutate({
      perks: perksOf(order, options, format),
      workoutIds: workoutIdsIn(subject),
      fileName: fileNameOf(subject, format),
      // What is on screen may be whole, so the file is read and printed afresh under the veil.
      async render({ veil, freeMark }) {
        const visible = await readSubject(store, order, veil, options.units);
        if (!visible) throw new Error(i18n.t("receipts:missing.title"));
        if (format !== "picture")
          return capturePng(printForPrinter(visible, { ...options, freeMark }, format), 1);
        const drawing = printReceipt(visible, { ...options, freeMark });
        return capturePng(drawing, exportScale(drawing));
      },
    });
  return { shareAs, isSharing: isPending };
}
