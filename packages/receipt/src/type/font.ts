import { contourPath, contoursOf, type DotTest, type Stretch } from "./contours";
import { type DotGlyph, type Face, openFace } from "./face";
import serif from "./faces/serif.json" with { type: "json" };
import small from "./faces/small.json" with { type: "json" };
import till from "./faces/till.json" with { type: "json" };
import world from "./faces/world.json" with { type: "json" };
import { inPrintOrder, isCombining } from "./shaping";

type Typeface = {
  faces: Face[];
  cell: number;
  height: number;
  capTop: number;
  capHeight: number;
  /** How the 16-dot fallback is enlarged and lowered to sit on this typeface's baseline. */
  fallback: { scale: number; top: number };
};

const tillFace = openFace(till);
const worldFace = openFace(world);
const FULL_SIZE = {
  cell: 12,
  height: 28,
  capTop: 4,
  capHeight: 19,
  fallback: { scale: 1.5, top: 2 },
};

const TYPEFACES = {
  till: { ...FULL_SIZE, faces: [tillFace] },
  serif: { ...FULL_SIZE, faces: [openFace(serif), tillFace] },
  small: {
    faces: [openFace(small)],
    cell: 9,
    height: 19,
    capTop: 2,
    capHeight: 13,
    fallback: { scale: 1, top: 1 },
  },
} satisfies Record<string, Typeface>;

type FontStyle = Partial<Stretch> & {
  typeface?: keyof typeof TYPEFACES;
  /** Each dot is struck again one place to its right. */
  emphasised?: boolean;
  keepsCase?: boolean;
  /** Points and colons give up half their cell, which at display sizes would look like a space. */
  isKerned?: boolean;
};

type Glyph = { path: string; advance: number };
type Dots = { width: number; isDot: DotTest };

const PLAIN_ASCII = /^[ -~]*$/;
const QUESTION_MARK = 0x3f;

const dotsOf = ({ width, rows }: DotGlyph): Dots => ({
  width,
  isDot: (x, y) => x >= 0 && x < width && (rows[y] & (0x8000 >> x)) !== 0,
});

const struckTwice = ({ width, rows }: DotGlyph): DotGlyph => ({
  width,
  rows: rows.map((row) => row | (row >> 1)),
});

/** At one and a half times, every dot becomes two by two, so that strokes keep an even weight. */
function enlarged({ width, isDot }: Dots, { scale, top }: Typeface["fallback"]): Dots {
  const first = (place: number): number => Math.floor(place / scale);
  const last = (place: number): number => Math.ceil((place + 1) / scale) - 1;
  const isInRow = (x: number, y: number): boolean => isDot(first(x), y) || isDot(last(x), y);
  return {
    width: width * scale,
    isDot: (x, y) => isInRow(x, first(y - top)) || isInRow(x, last(y - top)),
  };
}

/** One of the printer's character modes. All its lengths are in dots. */
export class Font {
  readonly cell: number;
  readonly height: number;
  readonly capTop: number;
  readonly capHeight: number;
  private readonly typeface: Typeface;
  private readonly stretch: Stretch;
  private readonly glyphs: Glyph[] = [];

  constructor(private readonly style: FontStyle = {}) {
    const { typeface = "till", wide = 1, tall = 1, sideways } = style;
    this.typeface = TYPEFACES[typeface];
    this.stretch = { wide, tall, sideways };
    this.cell = this.typeface.cell * wide;
    this.height = this.typeface.height * tall;
    this.capTop = this.typeface.capTop * tall;
    this.capHeight = this.typeface.capHeight * tall;
  }

  get isHeadline(): boolean {
    return this.stretch.wide > 1;
  }

  widthOf(text: string): number {
    if (!this.style.isKerned && PLAIN_ASCII.test(text)) return text.length * this.cell;
    return this.glyphsOf(text).reduce((width, { advance }) => width + advance, 0);
  }

  /** Relative path data, from the top left corner of the first character's cell. */
  pathOf(text: string): string {
    if (!PLAIN_ASCII.test(text)) return this.glyphsOf(text).reduce((d, { path }) => d + path, "");
    const { glyphs } = this;
    const cased = this.cased(text);
    let d = "";
    for (let i = 0; i < cased.length; i++) {
      const code = cased.charCodeAt(i);
      d += (glyphs[code] ?? this.cut(code)).path;
    }
    return d;
  }

  private cased(text: string): string {
    return this.style.keepsCase ? text : text.toUpperCase();
  }

  private glyphsOf(text: string): Glyph[] {
    return Array.from(inPrintOrder(this.cased(text)), (character) => {
      const code = character.codePointAt(0) ?? QUESTION_MARK;
      return this.glyphs[code] ?? this.cut(code);
    });
  }

  private cut(code: number): Glyph {
    const { width, isDot } = this.dotsFor(code);

    const contours = contoursOf(width, this.typeface.height, isDot);
    const character = String.fromCodePoint(code);
    const isKerned = this.style.isKerned && ".,:".includes(character);
    const advance = isCombining(character) ? 0 : isKerned ? width / 2 : width;
    for (const contour of contours) contour.x -= isKerned ? advance / 2 : width - advance;
    const path = contourPath(contours, advance, this.stretch);
    return (this.glyphs[code] = { path, advance: advance * this.stretch.wide });
  }

  private dotsFor(code: number): Dots {
    for (const face of this.typeface.faces) {
      const glyph = face(code);
      if (glyph) return dotsOf(this.style.emphasised ? struckTwice(glyph) : glyph);
    }
    // The fallback is never emphasised: its strokes are one dot apart, and would run together.
    const glyph = worldFace(code);
    return glyph ? enlarged(dotsOf(glyph), this.typeface.fallback) : this.dotsFor(QUESTION_MARK);
  }
}
