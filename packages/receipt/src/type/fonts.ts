import { Font } from "./font";

export const FONTS = {
  note: new Font({ typeface: "small", keepsCase: true }),
  label: new Font({ typeface: "small" }),
  body: new Font(),
  strong: new Font({ emphasised: true }),
  tall: new Font({ tall: 2 }),
  wide: new Font({ wide: 2 }),
  large: new Font({ wide: 2, tall: 2, emphasised: true }),
  huge: new Font({ wide: 3, tall: 3, emphasised: true, isKerned: true }),
  giant: new Font({ wide: 4, tall: 4, emphasised: true, isKerned: true }),
  colossal: new Font({ wide: 6, tall: 6, emphasised: true, isKerned: true }),
  serif: new Font({ typeface: "serif", keepsCase: true }),
  serifTall: new Font({ typeface: "serif", keepsCase: true, tall: 2, emphasised: true }),
  serifLarge: new Font({ typeface: "serif", keepsCase: true, wide: 2, tall: 2 }),
  sideways: new Font({ wide: 2, tall: 2, sideways: true }),
  sidewaysLabel: new Font({ typeface: "small", sideways: true }),
} as const;

const LARGEST_FIRST = [FONTS.colossal, FONTS.giant, FONTS.huge, FONTS.large, FONTS.tall];

/** The largest display size, up to `largest`, in which the text is no wider than `width`. */
export function fontToFit(text: string, width: number, largest: Font = FONTS.large): Font {
  const sizes = LARGEST_FIRST.slice(LARGEST_FIRST.indexOf(largest));
  return sizes.find((font) => font.widthOf(text) <= width) ?? FONTS.tall;
}
