import {
  INK_COLOUR,
  PAPER_COLOUR,
  printReceipt,
  routePath,
  tornPaperPath,
} from "@route-receipt/receipt";
import { positionOf, veilOver, visibleOutline } from "@route-receipt/workout";
import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon, type IconName } from "@/src/components/icon";
import { Paper } from "@/src/features/receipts/components/paper";
import { usePaperWidth } from "@/src/features/receipts/hooks/use-paper-width";
import { useReceiptWording } from "@/src/features/receipts/hooks/use-receipt";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

import { illustrationRun } from "../illustration-runs";
import type { Prompt, Step } from "../steps";

const PAPER_SCALE = 0.75;
const WALL = { columns: 3, rows: 4, cell: 72, margin: 16 };
const ICONS: Record<Prompt, IconName> = {
  health: "heart-outline",
  location: "navigate-outline",
  notifications: "notifications-outline",
};

function IllustratedReceipt({ isMasked }: { isMasked: boolean }) {
  const { units, weekStart } = useSettings();
  const wording = useReceiptWording();
  const width = usePaperWidth() * PAPER_SCALE;
  const drawing = useMemo(() => {
    const { workout, route } = illustrationRun(0);
    const zones = isMasked && route ? [{ ...positionOf(route.track, 0), radiusM: 400 }] : [];
    const outline = route && visibleOutline(route.track, veilOver(zones, "illustration"));
    return printReceipt(
      {
        kind: "workout",
        workout: { ...workout, cityName: "San Francisco" },
        outline,
        splits: route?.splits[units] ?? [],
        feats: { streakDays: 1, isLongest: false },
      },
      {
        templateId: isMasked ? "poster" : "standard",
        materialId: "plain",
        units,
        weekStart,
        showSplits: !isMasked,
        freeMark: false,
        wording,
      },
    );
  }, [isMasked, units, weekStart, wording]);
  return (
    <View className="absolute top-0 min-h-full justify-center py-6">
      <Paper drawing={drawing} width={width} />
    </View>
  );
}

function IllustratedWall() {
  const { columns, rows, cell, margin } = WALL;
  const size = { width: columns * cell + 2 * margin, height: rows * cell + 2 * margin };
  const routes = useMemo(
    () =>
      Array.from({ length: columns * rows }, (_, index) => {
        const { route } = illustrationRun(index);
        const box = {
          x: margin + (index % columns) * cell + 8,
          y: margin + Math.floor(index / columns) * cell + 8,
          width: cell - 16,
          height: cell - 16,
        };
        return route && routePath(route.outline, box);
      }).join(""),
    [columns, rows, cell, margin],
  );
  return (
    <View className="absolute inset-6">
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        <Path d={tornPaperPath({ ...size, seed: "wall", toothWidth: 7 })} fill={PAPER_COLOUR} />
        <Path d={routes} fill="none" stroke={INK_COLOUR} strokeWidth={1.3} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

/** Drawn by the app's own printer, so that the introduction shows the real thing. */
export function Illustration({ step }: { step: Step }) {
  return (
    <View
      aria-hidden
      className="min-h-48 flex-1 items-center justify-center overflow-hidden rounded-3xl bg-desk"
    >
      {step === "wall" ? (
        <IllustratedWall />
      ) : step === "receipt" || step === "privacy" ? (
        <IllustratedReceipt isMasked={step === "privacy"} />
      ) : (
        <Icon name={ICONS[step]} size={96} />
      )}
    </View>
  );
}
