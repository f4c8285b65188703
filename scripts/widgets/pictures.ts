// Pictures of widgets, from the trees that each platform's library hands to the system.
import { Resvg } from "@resvg/resvg-js";

import type { WidgetFeed } from "@/src/features/widgets/data/read-feed";
import { editionOf, type Picture } from "@/src/features/widgets/ios/entries";
import type { Family, WidgetName } from "@/src/features/widgets/slips/families";
import { modifiersIn } from "@/test/widget-runtime";
import { launcher } from "@/test/widgets/android-launcher";
import { type IosMode, renderOnIos } from "@/test/widgets/ios-widget";
import { type FindPicture, paintTree } from "@/test/widgets/swiftui";
import { colourOf } from "@/test/widgets/swiftui-modifiers";
import { type Size, writeSvg } from "@route-receipt/wall";

import { fontFileOf, WEIGHTS } from "./font";

/** SVG markup in points, with its top left corner at the origin. */
export type Tile = Size & { svg: string };

const IOS_CORNER_RADIUS = 22;
/** What the system puts in place of a widget's own background when the home screen is tinted. */
const TINTED_GROUND = "#FFFFFF1A";
let lastId = 0;

export function toPng({ svg, width, height }: Tile, pixelRatio: number): Buffer {
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${svg}</svg>`;
  const font = { fontFiles: WEIGHTS.map(fontFileOf), loadSystemFonts: svg.includes("sans-serif") };
  return new Resvg(page, { font, fitTo: { mode: "zoom", value: pixelRatio } }).render().asPng();
}

function rounded(svg: string, size: Size, radius: number): Tile {
  const id = `corners${++lastId}`;
  const clip = `<clipPath id="${id}"><rect width="${size.width}" height="${size.height}" rx="${radius}"/></clipPath>`;
  return { ...size, svg: `${clip}<g clip-path="url(#${id})">${svg}</g>` };
}

function findIn(pictures: ReadonlyMap<string, Picture>): FindPicture {
  return (name) => {
    const picture = pictures.get(name);
    if (!picture) return null;
    const png = toPng({ ...picture, svg: writeSvg(picture.draw(), picture) }, picture.pixelRatio);
    return { ...picture, href: `data:image/png;base64,${png.toString("base64")}` };
  };
}

type IosShot = {
  name: WidgetName;
  family: Family;
  mode: IosMode;
  size: Size;
  hasPictures?: boolean;
};

export function iosTile(
  feed: WidgetFeed,
  { name, family, mode, size, hasPictures = true }: IosShot,
): Tile {
  const { entries, pictures } = editionOf(feed, "");
  const tree = renderOnIos(entries[name][0].props, family, mode);
  const { svg } = paintTree(tree, size, findIn(hasPictures ? pictures : new Map()));
  if (mode === "locked") return rounded(svg, size, 0);

  const [{ style }] = modifiersIn(tree, "containerBackground");
  const ground = `<rect width="${size.width}" height="${size.height}" fill="${mode === "tinted" ? TINTED_GROUND : colourOf(style)}"/>`;
  return rounded(ground + svg, size, IOS_CORNER_RADIUS);
}

export async function androidTile(
  feed: WidgetFeed,
  name: WidgetName,
  size: Size,
  scheme: "light" | "dark",
): Promise<Tile> {
  const { host } = await import("@/src/features/widgets/host.android");
  host.answerWith?.(async () => feed);
  await launcher.wake("WIDGET_ADDED", name, size);

  const { props, children } = launcher.drawn.at(-1)![scheme];
  const svg = (children[0].props.svgString as string).replace(
    /width="\d+" height="\d+"/,
    `width="${size.width}" height="${size.height}"`,
  );
  return rounded(svg, size, (props.borderRadius as { topLeft: number }).topLeft);
}
