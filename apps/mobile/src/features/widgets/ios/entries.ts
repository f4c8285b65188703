import type { Mark, Size } from "@route-receipt/wall";
import { stableId } from "@route-receipt/workout";

import type { WidgetFeed } from "../data/read-feed";
import { drawSketches, drawTornSheet } from "../drawing/pictures";
import { composeSlip } from "../slips/compose";
import { type Family, WIDGET_NAMES, type WidgetName, WIDGETS } from "../slips/families";
import type { Piece } from "../slips/piece";
import { FONT_NAMES, MEASURES, type Mode, type Palette, palettesOf } from "../slips/stationery";

/** Raise it when pictures are drawn differently, so that those already on a phone are replaced. */
const PICTURE_EDITION = 1;
const PIXELS_A_POINT = 3;
/** Every entry may decode its own copy of a picture, inside the extension's 30 MB. */
const MOST_PIXELS = 190_000;

/**
 * A slip for each of the widget's families, and a `Stationery`. Each is JSON, because the system's
 * storage takes only property lists and the extension then parses only the family that it shows.
 */
export type WidgetProps = Partial<Record<Family | "stationery", string>>;

/** What the layout would import if it could. */
export type Stationery = {
  measures: typeof MEASURES;
  fonts: typeof FONT_NAMES;
  palettes: Record<Mode, Palette & { tearUri: string }>;
};

export type Entry = { date: Date; props: WidgetProps };
export type Picture = Size & { pixelRatio: number; draw: () => Mark[] };

type Edition = {
  entries: Record<WidgetName, Entry[]>;
  /** By file name. A name stands for one picture for ever, so a file is never rewritten. */
  pictures: Map<string, Picture>;
};

/** `folderUri` ends with a slash. */
export function editionOf(
  { timeline, outlines, themeColour }: WidgetFeed,
  folderUri: string,
): Edition {
  const pictures = new Map<string, Picture>();
  const namesByRecipe = new Map<string, string>();

  function uriOf(subject: unknown, size: Size, draw: () => Mark[]): string {
    const recipe = JSON.stringify([PICTURE_EDITION, subject, size]);
    const name = namesByRecipe.get(recipe) ?? `${stableId(recipe)}.png`;
    const pixelRatio = Math.min(
      PIXELS_A_POINT,
      Math.sqrt(MOST_PIXELS / (size.width * size.height)),
    );
    namesByRecipe.set(recipe, name);
    pictures.set(name, { ...size, pixelRatio, draw });
    return folderUri + name;
  }

  const { light, dark, tinted } = palettesOf(themeColour);
  const tearSize = { width: MEASURES.tearWidth, height: MEASURES.tearHeight };
  const withTear = (palette: Palette) => ({
    ...palette,
    tearUri: uriOf(palette.paper, tearSize, () => [drawTornSheet(tearSize.height, palette.paper)]),
  });
  const stationery = JSON.stringify({
    measures: MEASURES,
    fonts: FONT_NAMES,
    palettes: { light: withTear(light), dark: withTear(dark), tinted: withTear(tinted) },
  } satisfies Stationery);

  function withPictureFiles(_key: string, value: Piece | undefined): unknown {
    if (value?.kind !== "picture") return value;
    const { kind, sketches, size } = value;
    return {
      kind,
      uri: uriOf(sketches, size, () => drawSketches(sketches, size, outlines, light.ink)),
    };
  }

  const entriesOf = (name: WidgetName): Entry[] =>
    timeline.map(({ fromMs, model }) => {
      const props: WidgetProps = { stationery };
      for (const family of WIDGETS[name])
        props[family] = JSON.stringify(composeSlip(name, family, model), withPictureFiles);
      return { date: new Date(fromMs), props };
    });

  const entries = Object.fromEntries(WIDGET_NAMES.map((name) => [name, entriesOf(name)]));
  return { entries: entries as Edition["entries"], pictures };
}
