import type { ReactNode } from "react";
import { View } from "react-native";

import { Label } from "@/src/components/label";

type Props = { title: string; children: ReactNode };

export function Section({ title, children }: Props) {
  return (
    <View className="mt-1 gap-2">
      <Label role="heading" size="heading">
        {title}
      </Label>
      {children}
    </View>
  );
}

/** A control under its name, inside a card. */
export function Setting({ title, children }: Props) {
  return (
    <View className="gap-1.5">
      <Label size="strong">{title}</Label>
      {children}
    </View>
  );
}
