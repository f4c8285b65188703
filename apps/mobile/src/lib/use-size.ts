import type { Size } from "@route-receipt/wall";
import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size in whole points. It holds while the view is hidden behind another screen. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  };
  return [size, onLayout];
}
