import type { Point } from "@route-receipt/wall";
import type { RefObject } from "react";
import type { View } from "react-native";

export type UseWheel = (
  view: RefObject<View | null>,
  onZoom: (factor: number, about: Point) => void,
  onRest: () => void,
) => void;

/** A phone has no wheel. */
export const useWheel: UseWheel = () => {};
