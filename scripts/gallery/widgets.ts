import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { WidgetFeed } from "@/src/features/widgets/data/read-feed";
import { typePath } from "@/src/features/widgets/drawing/type";
import { FAMILY_SIZES, type Family, type WidgetName } from "@/src/features/widgets/slips/families";
import type { IosMode } from "@/test/widgets/ios-widget";
import { SCENES } from "@/test/widgets/scenes";

import { androidTile, iosTile, type Tile, toPng } from "../widgets/pictures";

type Phone = keyof (typeof FAMILY_SIZES)[Family];
type Card = { caption: string; rows: Tile[][] };

const GAP = 20;
const CAPTION_HEIGHT = 24;
const PIXEL_RATIO = 2;
const WALLPAPERS = { light: "#B9C4CE", dark: "#0C0D12", tinted: "#2A3550", locked: "#3C4A63" };
const PHONES: Record<Phone, string> = { least: "smallest", usual: "usual", most: "largest" };

const placed = (svg: string, x: number, y: number): string =>
  `<g transform="translate(${x} ${y})">${svg}</g>`;

function joined(tiles: Tile[], along: "width" | "height", gap: number): Tile {
  const whole = { width: 0, height: 0, svg: "" };
  const across = along === "width" ? "height" : "width";
  for (const tile of tiles) {
    whole.svg +=
      along === "width" ? placed(tile.svg, whole.width, 0) : placed(tile.svg, 0, whole.height);
    whole[along] += tile[along] + gap;
    whole[across] = Math.max(whole[across], tile[across]);
  }
  return { ...whole, [along]: whole[along] - gap };
}

const gridOf = (rows: Tile[][], gap: number): Tile =>
  joined(
    rows.map((row) => joined(row, "width", gap)),
    "height",
    gap,
  );

/** Cards side by side on a wallpaper, each under its caption. */
function sheetOf(cards: Card[], mode: IosMode, columns: number): Buffer {
  const tiles = cards.map(({ caption, rows }): Tile => {
    const { svg, width, height } = gridOf(rows, GAP);
    const d = typePath(caption, { x: 0, middleY: 7, size: 14 });
    const words = `<path d="${d}" fill="${mode === "light" ? "#000000" : "#FFFFFF"}" opacity="0.6"/>`;
    return { width, height: height + CAPTION_HEIGHT, svg: words + placed(svg, 0, CAPTION_HEIGHT) };
  });
  const rows = Array.from({ length: Math.ceil(tiles.length / columns) }, (_, row) =>
    tiles.slice(row * columns, (row + 1) * columns),
  );
  const grid = gridOf(rows, 2 * GAP);
  const [width, height] = [grid.width + 2 * GAP, grid.height + 2 * GAP];
  const wallpaper = `<rect width="${width}" height="${height}" fill="${WALLPAPERS[mode]}"/>`;
  return toPng({ width, height, svg: wallpaper + placed(grid.svg, GAP, GAP) }, PIXEL_RATIO);
}

function tileMaker(feed: WidgetFeed, mode: IosMode, phone: Phone, hasPictures = true) {
  return (name: WidgetName, family: Family): Tile =>
    iosTile(feed, { name, family, mode, size: FAMILY_SIZES[family][phone], hasPictures });
}

function homeScreen(tile: ReturnType<typeof tileMaker>): Tile[][] {
  return [
    [tile("ThisWeek", "systemSmall"), tile("Streak", "systemSmall")],
    [tile("ThisWeek", "systemMedium")],
    [tile("ThisWeek", "systemLarge")],
  ];
}

function lockScreen(tile: ReturnType<typeof tileMaker>): Tile[][] {
  return [
    [tile("Streak", "accessoryInline")],
    [tile("Streak", "accessoryRectangular"), tile("Streak", "accessoryCircular")],
  ];
}

async function androidScreen(feed: WidgetFeed, scheme: "light" | "dark"): Promise<Tile[][]> {
  const tile = (name: WidgetName, width: number, height: number) =>
    androidTile(feed, name, { width, height }, scheme);
  return [
    [await tile("ThisWeek", 170, 210), await tile("Streak", 170, 210)],
    [await tile("ThisWeek", 120, 120), await tile("Streak", 220, 120)],
    [await tile("ThisWeek", 360, 210)],
    [await tile("ThisWeek", 360, 430)],
  ];
}

export async function draw(folder: string): Promise<void> {
  const scenes = Object.entries(SCENES);
  const write = (name: string, cards: Card[], mode: IosMode, columns = 5) =>
    writeFile(join(folder, `${name}.png`), sheetOf(cards, mode, columns));

  for (const [phone, phoneName] of Object.entries(PHONES) as [Phone, string][]) {
    const cardsOf = (screen: typeof homeScreen, mode: IosMode): Card[] =>
      scenes.map(([caption, feed]) => ({ caption, rows: screen(tileMaker(feed, mode, phone)) }));
    for (const mode of ["light", "dark", "tinted"] as const) {
      const withoutPictures = {
        caption: "pictures missing",
        rows: homeScreen(tileMaker(SCENES["7 workouts"], mode, phone, false)),
      };
      await write(
        `iphone-${phoneName}-${mode}`,
        [...cardsOf(homeScreen, mode), withoutPictures],
        mode,
      );
    }
    await write(`iphone-${phoneName}-lock-screen`, cardsOf(lockScreen, "locked"), "locked", 3);
  }

  for (const scheme of ["light", "dark"] as const) {
    const cards: Card[] = [];
    for (const [caption, feed] of scenes)
      cards.push({ caption, rows: await androidScreen(feed, scheme) });
    await write(`android-${scheme}`, cards, scheme);
  }
}
