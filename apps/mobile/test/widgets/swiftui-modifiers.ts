import type { Rect, Size } from "@route-receipt/wall";

import type { WidgetModifier } from "../widget-runtime";

export type View = {
  size(proposal: Size): Size;
  /** SVG markup. */
  paint(box: Rect): string;
  isSpacer?: boolean;
  /** An image's own proportions. */
  ratio?: number;
};

export type Style = { family: string | null; fontSize: number; colour: string };

type Lengths = Record<string, number | undefined>;
type Stroke = { lineWidth: number; lineCap?: string; dash?: number[] };

export const colourOf = (style: unknown): string => (style as { color: string }).color;

export function styleOf(modifiers: WidgetModifier[], inherited: Style): Style {
  return modifiers.reduceRight((style, modifier) => {
    if (modifier.$type === "foregroundStyle") return { ...style, colour: colourOf(modifier.style) };
    if (modifier.$type !== "font") return style;
    return { ...style, family: modifier.family as string, fontSize: modifier.size as number };
  }, inherited);
}

const rect = ({ x, y, width, height }: Rect, paint: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" ${paint}/>`;

function framed(view: View, modifier: WidgetModifier): View {
  const { width, height, maxWidth, maxHeight } = modifier as unknown as Lengths;
  return {
    size(proposal) {
      const inner = view.size({
        width: width ?? proposal.width,
        height: height ?? proposal.height,
      });
      return {
        width: width ?? (maxWidth ? Math.min(maxWidth, proposal.width) : inner.width),
        height: height ?? (maxHeight ? Math.min(maxHeight, proposal.height) : inner.height),
      };
    },
    paint(box) {
      const size = view.size(box);
      const x = box.x + (modifier.alignment === "leading" ? 0 : (box.width - size.width) / 2);
      const y = box.y + (modifier.alignment === "top" ? 0 : (box.height - size.height) / 2);
      return view.paint({ ...size, x, y });
    },
  };
}

function padded(view: View, { all = 0, bottom = all }: Lengths): View {
  const within = ({ width, height }: Size): Size => ({
    width: Math.max(0, width - 2 * all),
    height: Math.max(0, height - all - bottom),
  });
  return {
    size(proposal) {
      const { width, height } = view.size(within(proposal));
      return { width: width + 2 * all, height: height + all + bottom };
    },
    paint: (box) => view.paint({ ...within(box), x: box.x + all, y: box.y + all }),
  };
}

function border(box: Rect, { content, shape, style }: WidgetModifier): string {
  const { lineWidth, lineCap = "butt", dash = [] } = style as Stroke;
  const inside = {
    x: box.x + lineWidth / 2,
    y: box.y + lineWidth / 2,
    width: box.width - lineWidth,
    height: box.height - lineWidth,
  };
  const radius = shape === "circle" ? inside.width / 2 : 0;
  return rect(
    inside,
    `rx="${radius}" fill="none" stroke="${colourOf(content)}" stroke-width="${lineWidth}" stroke-linecap="${lineCap}" stroke-dasharray="${dash.join(" ") || "none"}"`,
  );
}

const INVERT = `<feColorMatrix values="-1 0 0 0 1 0 -1 0 0 1 0 0 -1 0 1 0 0 0 1 0"/>`;
const UNSEEN =
  /^(font|foregroundStyle|fixedSize|resizable|dynamicTypeSize|widgetURL|containerBackground|accessibility)/;
let lastId = 0;

export function applyModifier(view: View, modifier: WidgetModifier): View {
  const repainted = (wrap: (svg: string, box: Rect, id: string) => string): View => ({
    size: view.size,
    paint: (box) => wrap(view.paint(box), box, `swiftui${++lastId}`),
  });

  switch (modifier.$type) {
    case "frame":
      return framed(view, modifier);
    case "padding":
      return padded(view, modifier as unknown as Lengths);
    case "aspectRatio":
      return {
        paint: view.paint,
        size(proposal) {
          const width = Math.min(proposal.width, proposal.height * view.ratio!);
          return { width, height: width / view.ratio! };
        },
      };
    case "background":
      return repainted((svg, box) => rect(box, `fill="${colourOf(modifier.style)}"`) + svg);
    case "strokeBorder":
      return repainted((svg, box) => svg + border(box, modifier));
    case "opacity":
      return repainted((svg) => `<g opacity="${modifier.value}">${svg}</g>`);
    case "clipped":
      return repainted(
        (svg, box, id) =>
          `<clipPath id="${id}">${rect(box, "")}</clipPath><g clip-path="url(#${id})">${svg}</g>`,
      );
    case "colorInvert":
      if (!modifier.inverted) return view;
      return repainted(
        (svg, _box, id) =>
          `<filter id="${id}" color-interpolation-filters="sRGB">${INVERT}</filter><g filter="url(#${id})">${svg}</g>`,
      );
    default:
      if (UNSEEN.test(modifier.$type)) return view;
      throw new Error(`This model of SwiftUI has no ${modifier.$type}.`);
  }
}
