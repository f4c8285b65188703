import { PRINTER_WIDTHS } from "@route-receipt/receipt";
import { useTranslation } from "react-i18next";

import { Row } from "@/src/components/row";
import { Sheet } from "@/src/components/sheet";

import type { ExportFormat } from "../domain/receipt-order";

type Props = {
  onPreview: () => void;
  onShare: (format: ExportFormat) => void;
  /** Left out where there is no single route. */
  onShareGpx?: () => void;
  onClose: () => void;
};

export function ShareOptions({ onPreview, onShare, onShareGpx, onClose }: Props) {
  const { t } = useTranslation(["receipts", "fileImport"]);
  const closeAnd = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={t("more.title")} onClose={onClose}>
      <Row icon="eye-outline" title={t("more.preview")} onPress={closeAnd(onPreview)} />
      {PRINTER_WIDTHS.map((dots) => (
        <Row
          key={dots}
          icon="print-outline"
          title={t("more.printer", { dots })}
          detail={t(`more.for${dots}`)}
          onPress={closeAnd(() => onShare(dots))}
        />
      ))}
      {onShareGpx && (
        <Row
          icon="git-branch-outline"
          title={t("fileImport:shareGpx")}
          onPress={closeAnd(onShareGpx)}
        />
      )}
    </Sheet>
  );
}
