import { type FillLayer, Impression } from "./impression";
import { type Box, ditherPath, rectPath } from "./shapes";
import type { Font } from "../type/font";
import { FONTS } from "../type/fonts";
import { type Align, ALIGN_SHARE } from "../type/lettering";
import { wrapped } from "../type/wrap";

type PairStyle = { font?: Font; valueFont?: Font; leader?: boolean };

const LEADING = 2;
const FEED_STEP = 30;

/**
 * The paper as a template sees it: it feeds downwards, and takes dots between two margins.
 * `line` and `pair` also speak their text. `setWrapped`, `setPair` and `write` leave that to `say`.
 */
export class Roll {
  readonly impression = new Impression();
  readonly lineStops: number[] = [];
  readonly text: string[] = [];
  private isReversed = false;

  constructor(
    public left: number,
    public right: number,
    public y: number,
    /** On a dark paper, where whatever is printed comes out light. */
    readonly isInkLight = false,
  ) {}

  get width(): number {
    return this.right - this.left;
  }

  get middle(): number {
    return this.left + Math.floor(this.width / 2);
  }

  feed(dots: number): void {
    const steps = Math.round(dots / FEED_STEP);
    for (let step = 1; step <= steps; step++) {
      const stop = this.y + Math.round((dots * step) / steps);
      if (stop > (this.lineStops.at(-1) ?? 0)) this.lineStops.push(stop);
    }
    this.y += dots;
  }

  /** Feeds past a full-width box, for the caller to draw in. */
  take(height: number): Box {
    const box = { x: this.left, y: this.y, width: this.width, height };
    this.feed(height);
    return box;
  }

  /** Adds a line for the screen reader. */
  say(...parts: string[]): void {
    this.text.push(parts.filter(Boolean).join(", "));
  }

  fill(d: string, layer: FillLayer = "type"): void {
    const isInk = layer === "type" || layer === "heavy";
    this.impression.fills[this.isReversed && isInk ? "cleared" : layer] += d;
  }

  trace(d: string, weight: number): void {
    this.impression.trace(d, weight, this.isReversed);
  }

  shade(box: Box, tone?: "mid" | "light"): void {
    this.impression.dither += ditherPath(box, tone);
  }

  /** Sets text with the top of its capitals at `y`. It does not feed. */
  write(text: string, x: number, y: number, font: Font, align: Align = "left"): void {
    if (text === "") return;
    const left = align === "left" ? x : x - Math.floor(font.widthOf(text) * ALIGN_SHARE[align]);
    const d = `M${left} ${y - font.capTop}${font.pathOf(text)}`;
    this.fill(d, font.isHeadline ? "heavy" : "type");
  }

  /** Feeds one line of the font, and gives the y of its capitals. */
  nextLine(font: Font = FONTS.body): number {
    const capsY = this.y + font.capTop + LEADING;
    this.feed(font.height + LEADING);
    return capsY;
  }

  line(text: string, font: Font = FONTS.body, align: Align = "left"): void {
    this.say(text);
    this.setWrapped(text, font, align);
  }

  centred(text: string, font?: Font): void {
    this.line(text, font, "centre");
  }

  pair(label: string, value: string, style?: PairStyle): void {
    this.say(label, value);
    this.setPair(label, value, style);
  }

  /** A label at the left margin and its value at the right, on two lines if one is too short. */
  setPair(label: string, value: string, style: PairStyle = {}): void {
    const { font = FONTS.body, valueFont = font, leader } = style;
    const from = this.left + font.widthOf(label);
    const to = this.right - valueFont.widthOf(value);
    if (to - from < font.cell) {
      this.setWrapped(label, font, "left");
      this.setWrapped(value, valueFont, "right");
      return;
    }
    const y = this.nextLine(valueFont);
    const baseline = y + valueFont.capHeight;
    this.write(label, this.left, baseline - font.capHeight, font);
    this.write(value, to, y, valueFont);
    const dots = Math.floor((to - from) / font.cell) - 1;
    if (leader && dots > 1)
      this.fill(`M${from + 10} ${baseline - 2}${`h2v2h-2zm${font.cell} 0`.repeat(dots)}`);
  }

  /** Prints between narrower margins. */
  inset(left: number, right: number, print: () => void): void {
    this.left += left;
    this.right -= right;
    print();
    this.left -= left;
    this.right += right;
  }

  /** Whatever `print` draws is left as paper, in ink that is already there. */
  reversed(print: () => void): void {
    this.isReversed = true;
    print();
    this.isReversed = false;
  }

  /** A black band as tall as what `print` feeds. */
  band(print: () => void): void {
    const top = this.y;
    this.feed(4);
    this.reversed(() => this.inset(12, 12, print));
    this.feed(5);
    this.fill(rectPath(this.left, top, this.width, this.y - top), "heavy");
  }

  setWrapped(text: string, font: Font, align: Align): void {
    const x = this.left + Math.floor(this.width * ALIGN_SHARE[align]);
    for (const line of wrapped(text, font, this.width))
      this.write(line, x, this.nextLine(font), font, align);
  }
}
