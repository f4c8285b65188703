import type { ReactNode } from "react";
import { View } from "react-native";

/** Dark enough for the lock screen's white type, and light enough to set off dark paper. */
const DUSK = "#4A5875";

type Props = { children: ReactNode };

export function Wallpaper({ children }: Props) {
  return (
    <View
      className="flex-row flex-wrap items-center justify-center gap-4 rounded-card px-3 py-5"
      style={{ backgroundColor: DUSK }}
    >
      {children}
    </View>
  );
}
