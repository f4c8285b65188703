/// <reference path="./arabic-persian-reshaper.d.ts" />
import shapers from "arabic-persian-reshaper";
import createBidi, { type Bidi } from "bidi-js";

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;
const INVISIBLE = /[\p{Cc}\p{Cf}\ufe00-\ufe0f]/gu;
const COMBINING = /\p{Mn}/u;

let bidi: Bidi | undefined;

/** The characters in the order that the head prints them, with Arabic letters in their joined forms. */
export function inPrintOrder(text: string): string {
  const visible = text.normalize("NFC").replace(INVISIBLE, "");
  if (!RIGHT_TO_LEFT.test(visible)) return visible;
  const joined = shapers.ArabicShaper.convertArabic(visible.replace(/\p{Mn}/gu, ""));
  bidi ??= createBidi();
  return bidi.getReorderedString(joined, bidi.getEmbeddingLevels(joined));
}

export function isCombining(character: string): boolean {
  return COMBINING.test(character);
}
