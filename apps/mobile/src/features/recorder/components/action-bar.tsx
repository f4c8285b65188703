import type { ReactNode } from "react";
import { View } from "react-native";

/** Stays under the thumb, whatever scrolls above it. */
export function ActionBar({ children }: { children: ReactNode }) {
  return (
    <View className="w-full max-w-column flex-row gap-3 self-center px-4 pb-3 pt-1">
      {children}
    </View>
  );
}
