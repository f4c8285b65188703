import { useWindowDimensions, View } from "react-native";

import { Label } from "@/src/components/label";

const WIDEST_COLUMN = 480;
/** Of the font size, for bold tabular figures. */
const FIGURE_WIDTH = 0.62;

type Props = {
  name: string;
  value: string;
  unit?: string;
  /** Half readings share a row. */
  span: "whole" | "half";
  /** Greyed while it is not counting. */
  isIdle: boolean;
};

/** A figure as large as its space allows, to be read at arm's length. */
export function Reading({ name, value, unit, span, isIdle }: Props) {
  const width = Math.min(useWindowDimensions().width, WIDEST_COLUMN) - 48;
  const fontSize = Math.floor(
    width / (span === "whole" ? 1 : 2) / (Math.max(value.length, 5.5) * FIGURE_WIDTH),
  );
  const caption = unit ? `${name} (${unit})` : name;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} ${value} ${unit ?? ""}`.trim()}
      className={span === "half" ? "flex-1 items-center" : "items-center"}
    >
      <Label
        size="display"
        tone={isIdle ? "muted" : "text"}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15, fontVariant: ["tabular-nums"] }}
      >
        {value}
      </Label>
      <Label size="small" tone="muted" className="text-center">
        {caption}
      </Label>
    </View>
  );
}
