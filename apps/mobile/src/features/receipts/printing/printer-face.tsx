import { useWindowDimensions } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from "react-native-svg";

/** How far above the printer's lower edge the paper comes out. */
export const SLOT_RISE = 20;

// A printer is the same dark plastic in light and dark mode.
const CASE = {
  top: "#3A3C48",
  bottom: "#1D1E26",
  slot: "#050507",
  lip: "#565968",
  lamp: "#34D399",
};
const SLOT = { height: 10, overhang: 8 };
const SHADOW_HEIGHT = 26;

type Props = { height: number; slotWidth: number };

export function PrinterFace({ height, slotWidth }: Props) {
  const { width } = useWindowDimensions();
  const slot = {
    x: (width - slotWidth) / 2 - SLOT.overhang,
    width: slotWidth + 2 * SLOT.overhang,
    height: SLOT.height,
    rx: SLOT.height / 2,
  };
  const slotY = height - SLOT_RISE - SLOT.height / 2;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id="printer-case" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={CASE.top} />
          <Stop offset="1" stopColor={CASE.bottom} />
        </LinearGradient>
      </Defs>
      <Rect y={-16} width={width} height={height + 16} rx={16} fill="url(#printer-case)" />
      <Rect {...slot} y={slotY + 1} fill={CASE.lip} />
      <Rect {...slot} y={slotY} fill={CASE.slot} />
      <Circle
        cx={slot.x + slot.width - 8}
        cy={slotY - 14}
        r={7}
        fill={CASE.lamp}
        fillOpacity={0.2}
      />
      <Circle cx={slot.x + slot.width - 8} cy={slotY - 14} r={3} fill={CASE.lamp} />
    </Svg>
  );
}

/** Falls on the paper where it leaves the slot. */
export function SlotShadow({ width }: { width: number }) {
  return (
    <Svg width={width} height={SHADOW_HEIGHT} style={{ alignSelf: "center" }}>
      <Defs>
        <LinearGradient id="slot-shadow" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={CASE.slot} stopOpacity={0.75} />
          <Stop offset="0.3" stopColor={CASE.slot} stopOpacity={0.2} />
          <Stop offset="1" stopColor={CASE.slot} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={SHADOW_HEIGHT} fill="url(#slot-shadow)" />
    </Svg>
  );
}
