import { useWindowDimensions } from "react-native";

const WIDEST = 420;
export const PAPER_MARGIN = 20;

/** The width of a receipt that is being printed or read. */
export function usePaperWidth(): number {
  return Math.min(WIDEST, useWindowDimensions().width - 2 * PAPER_MARGIN);
}
