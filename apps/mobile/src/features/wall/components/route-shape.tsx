import { traceCell } from "@route-receipt/wall";
import type { Outline } from "@route-receipt/workout";
import Svg, { Path } from "react-native-svg";

type Props = { outline: Outline; side: number; colour: string; spanM?: number | null };

const INSET_SHARE = 0.14;

export function RouteShape({ outline, side, colour, spanM = null }: Props) {
  const inset = side * INSET_SHARE;
  const inner = side - 2 * inset;
  return (
    <Svg width={side} height={side} aria-hidden>
      <Path
        d={traceCell(outline, { x: inset, y: inset, width: inner, height: inner }, spanM)}
        fill="none"
        stroke={colour}
        strokeWidth={0.9 + side / 160}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
