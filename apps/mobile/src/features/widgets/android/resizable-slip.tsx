import { type Size, writeSvg } from "@route-receipt/wall";
import type { JSX } from "react";
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from "react-native-android-widget";

import type { Scheme } from "@/src/components/theme/tokens";

import type { WidgetFeed } from "../data/read-feed";
import { drawSlip } from "../drawing/draw-slip";
import { composeSlip } from "../slips/compose";
import { FAMILY_SIZES, type FamilyOf, type WidgetName } from "../slips/families";
import type { Link } from "../slips/piece";
import { palettesOf } from "../slips/stationery";

const CORNER_RADIUS = 20;
/** A richer layout is worth shrinking this far. */
const LEAST_SCALE = 0.85;

type Props = { name: WidgetName; size: Size; density: number; scheme: Scheme; feed: WidgetFeed };

const scaleToFit = (design: Size, { width, height }: Size): number =>
  Math.min(width / design.width, height / design.height);

function familyFor(name: WidgetName, size: Size): FamilyOf<"ThisWeek"> {
  const fits = (family: FamilyOf<"ThisWeek">): boolean =>
    scaleToFit(FAMILY_SIZES[family].least, size) >= LEAST_SCALE;
  if (name === "Streak") return "systemSmall";
  if (fits("systemLarge")) return "systemLarge";
  // A strip one cell high is too low for any layout, and suits the wide one best.
  return fits("systemMedium") || size.width >= 2 * size.height ? "systemMedium" : "systemSmall";
}

const opening = ({ url, label }: Link) => ({
  clickAction: "OPEN_URI",
  clickActionData: { uri: url },
  accessibilityLabel: label,
});

/** Today's slip at whatever size the user dragged it to, with a tap area over each link. */
function ResizableSlip({ name, size, density, scheme, feed }: Props): JSX.Element {
  const family = familyFor(name, size);
  const { least, most } = FAMILY_SIZES[family];
  const scale = Math.max(Math.min(1, scaleToFit(least, size)), scaleToFit(most, size));
  const slip = composeSlip(name, family, feed.timeline[0].model);
  const { marks, taps } = drawSlip(
    slip,
    { width: size.width / scale, height: size.height / scale },
    palettesOf(feed.themeColour)[scheme],
    feed.outlines,
  );
  const pixels = {
    width: Math.round(size.width * density),
    height: Math.round(size.height * density),
  };

  return (
    <OverlapWidget
      {...opening(slip)}
      style={{ ...size, borderRadius: CORNER_RADIUS, overflow: "hidden" }}
    >
      <SvgWidget svg={writeSvg([{ marks, scale: scale * density }], pixels)} style={size} />
      {taps.map(({ box, ...link }) => (
        <FlexWidget
          key={link.url}
          {...opening(link)}
          style={{
            marginLeft: Math.round(box.x * scale),
            marginTop: Math.round(box.y * scale),
            width: Math.round(box.width * scale),
            height: Math.round(box.height * scale),
          }}
        />
      ))}
    </OverlapWidget>
  );
}

export function widgetFor(info: WidgetInfo, feed: WidgetFeed): WidgetRepresentation {
  const { widgetName, width, height, screenInfo } = info;
  // A launcher may ask before it has given the widget a size.
  const size = width > 0 && height > 0 ? { width, height } : FAMILY_SIZES.systemSmall.usual;
  const props = { name: widgetName as WidgetName, size, density: screenInfo.density, feed };
  return {
    light: <ResizableSlip {...props} scheme="light" />,
    dark: <ResizableSlip {...props} scheme="dark" />,
  };
}
