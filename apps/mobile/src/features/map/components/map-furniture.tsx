import type { Viewport } from "@route-receipt/wall";
import {
  drawCredits,
  drawScaleBar,
  FURNITURE_HEIGHT,
  MAP_CREDITS,
} from "@route-receipt/wall/basemap";
import { View } from "react-native";

import { DrawingView } from "@/src/components/canvas/drawing-view";
import { useTheme } from "@/src/components/theme/theme-scope";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

type Props = { viewport: Viewport; hasScale?: boolean };

/** The scale bar and the credits, along the bottom of a map. */
export function MapFurniture({ viewport, hasScale = true }: Props) {
  const { scheme: theme } = useTheme();
  const { units } = useSettings();
  const strip = { ...viewport, height: FURNITURE_HEIGHT };
  return (
    <View
      accessible
      role="img"
      aria-label={MAP_CREDITS}
      pointerEvents="none"
      className="absolute bottom-0 left-0"
    >
      <DrawingView
        size={strip}
        drawing={[
          ...(hasScale ? drawScaleBar(strip, { theme, units }) : []),
          ...drawCredits(strip, theme),
        ]}
      />
    </View>
  );
}
