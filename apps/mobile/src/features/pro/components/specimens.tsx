import { type PrintOptions, printReceipt } from "@route-receipt/receipt";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { store } from "@/db";
import { Paper } from "@/src/features/receipts/components/paper";
import { useReceipt } from "@/src/features/receipts/hooks/use-receipt";
import { readLatestRouted } from "@/src/features/workouts/data/read-workouts";

const STYLES: Pick<PrintOptions, "templateId" | "materialId">[] = [
  { templateId: "grocery", materialId: "greenbar" },
  { templateId: "poster", materialId: "glow" },
  { templateId: "race", materialId: "stencil" },
];
const TILTS = ["-4deg", "0deg", "4deg"];
const WIDEST_PAPER = 136;
/** The page's margins, and room for the tilt. */
const MARGINS = 76;
const STRIP_HEIGHT = 176;

function Fan({ workoutId }: { workoutId: string }) {
  const receipt = useReceipt({ kind: "workout", workoutId });
  const width = Math.min(WIDEST_PAPER, (useWindowDimensions().width - MARGINS) / STYLES.length);
  const drawings = useMemo(
    () =>
      receipt
        ? STYLES.map((style) => printReceipt(receipt.subject, { ...receipt.options, ...style }))
        : [],
    [receipt],
  );
  return drawings.map((drawing, order) => (
    <View
      key={order}
      style={{ marginTop: order === 1 ? 12 : 20, transform: [{ rotate: TILTS[order] }] }}
    >
      <Paper drawing={drawing} width={width} maxHeight={STRIP_HEIGHT} />
    </View>
  ));
}

/** The user's own latest route, printed as Pro would print it. */
export function Specimens() {
  const { t } = useTranslation("pro");
  const { data: workout } = useQuery({
    queryKey: ["workouts", "latest routed"],
    queryFn: () => readLatestRouted(store),
  });
  if (workout === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t("specimens")}
      className="flex-row justify-center overflow-hidden rounded-card bg-desk"
      style={{ height: STRIP_HEIGHT, gap: 4 }}
    >
      {workout && <Fan workoutId={workout.id} />}
    </View>
  );
}
