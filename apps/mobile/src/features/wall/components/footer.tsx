import type { ReactNode } from "react";
import { View } from "react-native";

import { Label } from "@/src/components/label";

type Props = { note: ReactNode; children: ReactNode };

export const FOOTER_HEIGHT = 48;

/** The strip under a view: its key or a hint, then its buttons. One height for all, so the picture never shifts. */
export function Footer({ note, children }: Props) {
  return (
    <View
      className="flex-row items-center border-t border-border bg-page pl-4 pr-2"
      style={{ height: FOOTER_HEIGHT }}
    >
      <View className="flex-1 flex-row items-center gap-3 overflow-hidden">{note}</View>
      {children}
    </View>
  );
}

export function Hint({ text }: { text: string }) {
  return (
    <Label size="small" tone="muted" className="shrink" numberOfLines={1} confined>
      {text}
    </Label>
  );
}
