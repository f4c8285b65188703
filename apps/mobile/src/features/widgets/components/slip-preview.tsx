import { useWindowDimensions, View } from "react-native";

import { DrawingView } from "@/src/components/canvas/drawing-view";
import { useTheme } from "@/src/components/theme/theme-scope";

import type { WidgetFeed } from "../data/read-feed";
import { drawSlip } from "../drawing/draw-slip";
import { composeSlip } from "../slips/compose";
import { FAMILY_SIZES, type FamilyOf, type WidgetName } from "../slips/families";
import { palettesOf } from "../slips/stationery";

const CORNER_RADIUS = 22;
/** The page's margins and the wallpaper's, on both sides. */
const MARGINS = 56;

type Props<Name extends WidgetName> = { feed: WidgetFeed; name: Name; family: FamilyOf<Name> };

/** The same slip that the widget itself is sent. */
export function SlipPreview<Name extends WidgetName>({ feed, name, family }: Props<Name>) {
  const { scheme } = useTheme();
  const slip = composeSlip(name, family, feed.timeline[0].model);
  const isPaper = slip.surface === "paper";
  const size = FAMILY_SIZES[family].usual;
  const scale = Math.min(1, (useWindowDimensions().width - MARGINS) / size.width);
  const { marks } = drawSlip(
    slip,
    size,
    palettesOf(feed.themeColour)[isPaper ? scheme : "tinted"],
    feed.outlines,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={slip.label}
      className="overflow-hidden"
      style={{ borderRadius: isPaper ? CORNER_RADIUS * scale : 0 }}
    >
      <DrawingView
        drawing={[{ marks, scale }]}
        size={{ width: size.width * scale, height: size.height * scale }}
      />
    </View>
  );
}
