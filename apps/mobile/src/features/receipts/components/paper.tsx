import {
  type Drawing,
  type DrawingNode,
  type DrawingTag,
  scopedNodes,
} from "@route-receipt/receipt";
import { createElement, type ElementType, memo, type ReactElement, useId, useMemo } from "react";
import { View } from "react-native";
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  Pattern,
  RadialGradient,
  Stop,
  Use,
} from "react-native-svg";

const ELEMENTS: Record<DrawingTag, ElementType> = {
  defs: Defs,
  g: G,
  path: Path,
  use: Use,
  clipPath: ClipPath,
  pattern: Pattern,
  linearGradient: LinearGradient,
  radialGradient: RadialGradient,
  stop: Stop,
};

function elementsOf(nodes: readonly DrawingNode[]): ReactElement[] {
  return nodes.map(({ tag, props, children }, key) =>
    createElement(ELEMENTS[tag], { key, ...props }, children && elementsOf(children)),
  );
}

type Props = {
  drawing: Drawing;
  width: number;
  /** Shows only this much, from the top. */
  maxHeight?: number;
  /** Lets a screen reader read it. Otherwise it is decoration. */
  readable?: boolean;
};

export const Paper = memo(function Paper({
  drawing,
  width,
  maxHeight = Infinity,
  readable = false,
}: Props) {
  const scope = useId();
  const elements = useMemo(() => elementsOf(scopedNodes(drawing.nodes, scope)), [drawing, scope]);
  const pointsPerDot = width / drawing.width;
  const height = Math.min(maxHeight, drawing.height * pointsPerDot);
  const reading = readable
    ? ({ accessible: true, role: "img", "aria-label": drawing.text.join("\n") } as const)
    : { "aria-hidden": true };
  return (
    // A phone's Svg cuts a numeric size down to whole points, which would blur a printer's dots.
    <View pointerEvents="none" style={{ width, height }} {...reading}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${height / pointsPerDot}`}>
        {elements}
      </Svg>
    </View>
  );
});
