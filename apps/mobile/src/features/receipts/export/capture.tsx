import type { Drawing } from "@route-receipt/receipt";
import { useRef } from "react";
import { PixelRatio, View } from "react-native";

import { createSignal } from "@/src/lib/signal";
import { useSignal } from "@/src/lib/use-signal";

import { photograph } from "./photograph";
import { Paper } from "../components/paper";

type Sitting = { drawing: Drawing; widthPx: number; settle: (png: Promise<Uint8Array>) => void };

const sitting = createSignal<Sitting | null>(null);

/** view-shot captures only mounted views, so the drawing is mounted out of sight for a moment. */
export function capturePng(drawing: Drawing, pixelsPerDot: number): Promise<Uint8Array> {
  const widthPx = Math.round(drawing.width * pixelsPerDot);
  return new Promise<Uint8Array>((settle) => sitting.set({ drawing, widthPx, settle })).finally(
    () => sitting.set(null),
  );
}

/** Mounted once, at the app's root. */
export function CaptureStage() {
  const current = useSignal(sitting);
  const stage = useRef<View>(null);
  if (!current) return null;

  const { drawing, widthPx, settle } = current;
  const pixels = { width: widthPx, height: Math.round((drawing.height * widthPx) / drawing.width) };
  const width = widthPx / PixelRatio.get();
  return (
    <View
      ref={stage}
      testID="capture-stage"
      aria-hidden
      collapsable={false}
      style={{ position: "absolute", top: 0, left: -Math.ceil(width) * 2 }}
      onLayout={() => requestAnimationFrame(() => settle(photograph(stage, pixels)))}
    >
      <Paper drawing={drawing} width={width} />
    </View>
  );
}
