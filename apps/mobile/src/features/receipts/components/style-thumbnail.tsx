import { PAPER_COLOUR, type PrintOptions, printReceipt } from "@route-receipt/receipt";
import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";

import { Paper } from "./paper";
import type { Receipt } from "../hooks/use-receipt";

export const THUMBNAIL = { width: 104, height: 168 };

type Props = {
  subject: Receipt["subject"];
  options: PrintOptions;
  /** It is blank paper for this long, so that printing doesn't hold up the sheet around it. */
  delayMs: number;
};

export function StyleThumbnail({ subject, options, delayMs }: Props) {
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  const { templateId, materialId, units, weekStart, showSplits, wording } = options;
  const drawing = useMemo(
    () =>
      isDue &&
      printReceipt(subject, {
        templateId,
        materialId,
        units,
        weekStart,
        showSplits,
        wording,
        freeMark: false,
      }),
    [isDue, subject, templateId, materialId, units, weekStart, showSplits, wording],
  );

  return (
    <View aria-busy={!drawing} style={THUMBNAIL}>
      {drawing ? (
        <Paper drawing={drawing} width={THUMBNAIL.width} maxHeight={THUMBNAIL.height} />
      ) : (
        <View className="flex-1 opacity-40" style={{ backgroundColor: PAPER_COLOUR }} />
      )}
    </View>
  );
}
