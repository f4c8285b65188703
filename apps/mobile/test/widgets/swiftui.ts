// Lays out and paints the tree that a layout returns, by SwiftUI's documented rules: a parent
// proposes a size, a child chooses its own. It is a model of SwiftUI, and throws on what it lacks.
import type { Rect, Size } from "@route-receipt/wall";

import { applyModifier, type Style, styleOf, type View } from "./swiftui-modifiers";
import { childrenOf, type WidgetNode } from "../widget-runtime";

export type Painting = {
  svg: string;
  /** Where each text's line ended up. */
  texts: { text: string; box: Rect }[];
};

/** A picture's pixels and data address, or null if its file is missing. */
export type FindPicture = (uri: string) => (Size & { href: string }) | null;

/** In ems. The font test holds the file to the first three. */
export const TILL_METRICS = { advance: 0.6, ascent: 1.225, lineHeight: 1.5 };
const SYSTEM_METRICS = { advance: 0.5, ascent: 0.95, lineHeight: 1.2 };

const SHARES: Record<string, number> = { top: 0, leading: 0, bottom: 1, trailing: 1 };

function stack(children: View[], along: keyof Size, gap: number, share: number): View {
  const across = along === "width" ? "height" : "width";

  /** The least flexible child chooses first, from an equal share. Spacers get what is left. */
  function sizesFor(proposal: Size): Size[] {
    const lengthAt = (child: View, length: number): number =>
      child.size({ ...proposal, [along]: length })[along];
    const give = (child: View): number => lengthAt(child, 1e6) - lengthAt(child, 0);
    const sizes = new Map<View, Size>();
    let left = proposal[along] - gap * (children.length - 1);
    for (const isSpacer of [false, true]) {
      const group = children.filter((child) => !!child.isSpacer === isSpacer);
      const gives = new Map(group.map((child) => [child, give(child)]));
      group.sort((a, b) => gives.get(a)! - gives.get(b)!);
      group.forEach((child, index) => {
        const size = child.size({
          ...proposal,
          [along]: Math.max(0, left / (group.length - index)),
        });
        sizes.set(child, isSpacer ? { ...size, [across]: 0 } : size);
        left -= size[along];
      });
    }
    return children.map((child) => sizes.get(child)!);
  }

  const known = new Map<string, Size[]>();
  const sized = (proposal: Size): Size[] => {
    const key = `${proposal.width} ${proposal.height}`;
    if (!known.has(key)) known.set(key, sizesFor(proposal));
    return known.get(key)!;
  };

  return {
    size(proposal) {
      const sizes = sized(proposal);
      const length = sizes.reduce((sum, size) => sum + size[along], gap * (sizes.length - 1));
      return {
        ...proposal,
        [along]: length,
        [across]: Math.max(0, ...sizes.map((size) => size[across])),
      };
    },
    paint(box) {
      let position = 0;
      return sized(box)
        .map((size, index) => {
          const offset = (box[across] - size[across]) * share;
          const [x, y] = along === "width" ? [position, offset] : [offset, position];
          position += size[along] + gap;
          return children[index].paint({ ...size, x: box.x + x, y: box.y + y });
        })
        .join("");
    },
  };
}

function overlay(children: View[]): View {
  const largest = (proposal: Size, axis: keyof Size): number =>
    Math.max(0, ...children.map((child) => child.size(proposal)[axis]));
  return {
    size: (proposal) => ({
      width: largest(proposal, "width"),
      height: largest(proposal, "height"),
    }),
    paint: (box) =>
      children
        .map((child) => {
          const { width, height } = child.size(box);
          const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2];
          return child.paint({ x, y, width, height });
        })
        .join(""),
  };
}

const filling = (paint: View["paint"]): View => ({
  size: ({ width, height }) => ({ width, height }),
  paint,
});

const disc = (fill: string): View =>
  filling(
    ({ x, y, width, height }) =>
      `<circle cx="${x + width / 2}" cy="${y + height / 2}" r="${Math.min(width, height) / 2}" fill="${fill}"/>`,
  );

export function paintTree(tree: WidgetNode, size: Size, findPicture: FindPicture): Painting {
  const texts: Painting["texts"] = [];

  function textView(text: string, { family, fontSize, colour }: Style): View {
    const { advance, ascent, lineHeight } = family ? TILL_METRICS : SYSTEM_METRICS;
    const face = family
      ? `font-family="${family}"`
      : `font-family="Helvetica, Arial, Liberation Sans, sans-serif" font-weight="600"`;
    return {
      size: () => ({ width: text.length * advance * fontSize, height: lineHeight * fontSize }),
      paint(box) {
        texts.push({ text, box });
        const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
        return `<text x="${box.x + box.width / 2}" y="${box.y + ascent * fontSize}" text-anchor="middle" ${face} font-size="${fontSize}" fill="${colour}" xml:space="preserve">${escaped}</text>`;
      },
    };
  }

  function bareView(node: WidgetNode, style: Style): View | null {
    const { spacing = 8, alignment = "center", text, uiImage } = node.props;
    const children = childrenOf(node).flatMap((child) => viewOf(child, style) ?? []);
    const share = SHARES[alignment as string] ?? 0.5;
    switch (node.type) {
      case "HStackView":
        return stack(children, "width", spacing as number, share);
      case "VStackView":
        return stack(children, "height", spacing as number, share);
      case "ZStackView":
      case "LinkView":
        return overlay(children);
      case "SpacerView":
        return { ...filling(() => ""), isSpacer: true };
      case "TextView":
        return textView(text as string, style);
      case "CircleView":
        return disc(style.colour);
      case "AccessoryWidgetBackgroundView":
        return disc("#FFFFFF2E");
      case "RectangleView":
        return filling(
          ({ x, y, width, height }) =>
            `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${style.colour}"/>`,
        );
      case "ImageView": {
        const picture = findPicture(uiImage as string);
        if (!picture) return null;
        const image = filling(
          ({ x, y, width, height }) =>
            `<image x="${x}" y="${y}" width="${width}" height="${height}" preserveAspectRatio="none" href="${picture.href}"/>`,
        );
        return { ...image, ratio: picture.width / picture.height };
      }
      default:
        throw new Error(`This model of SwiftUI has no ${node.type}.`);
    }
  }

  function viewOf(node: WidgetNode, inherited: Style): View | null {
    const modifiers = node.props.modifiers ?? [];
    const view = bareView(node, styleOf(modifiers, inherited));
    return view && modifiers.reduce(applyModifier, view);
  }

  const root = viewOf(tree, { family: null, fontSize: 16, colour: "#FFFFFF" })!;
  return { svg: overlay([root]).paint({ x: 0, y: 0, ...size }), texts };
}
