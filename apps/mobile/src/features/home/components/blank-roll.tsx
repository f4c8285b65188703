import { INK_COLOUR, PAPER_COLOUR, tornPaperPath } from "@route-receipt/receipt";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/src/components/theme/theme-scope";

const SIZE = { width: 84, height: 104 };
const EDGE = tornPaperPath({ ...SIZE, seed: "blank", toothWidth: 7 });

/** A scrap of paper that waits for its first lines. */
export function BlankRoll() {
  return (
    <Svg
      aria-hidden
      width={SIZE.width + 2}
      height={SIZE.height + 2}
      viewBox={`-1 -1 ${SIZE.width + 2} ${SIZE.height + 2}`}
    >
      <Path d={EDGE} fill={PAPER_COLOUR} stroke={useTheme().colours.muted} strokeOpacity={0.4} />
      <Path d="M14 26h56M14 78h56" stroke={INK_COLOUR} strokeOpacity={0.35} strokeDasharray="4 3" />
      <Path
        d="M22 62c4-22 14-24 19-12s16 10 21-8"
        fill="none"
        stroke={INK_COLOUR}
        strokeOpacity={0.55}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeDasharray="0.1 5"
      />
    </Svg>
  );
}
