import { lazy, Suspense } from "react";
import { View } from "react-native";

import { Waiting } from "@/src/components/blank-slate";
import { loadSkia } from "@/src/lib/skia";

import type { MapProps } from "./map-canvas";
import { useAtlas } from "../hooks/use-atlas";

const MapCanvas = lazy(async () => {
  await loadSkia();
  return { default: (await import("./map-canvas")).MapCanvas };
});

/** Fills its parent with a map that pans and zooms. Arrays that are not memoised repaint it. */
export function RouteMap(props: MapProps) {
  const atlas = useAtlas();
  return (
    <View className="flex-1 bg-card">
      <Suspense fallback={<Waiting />}>
        {atlas ? <MapCanvas {...props} atlas={atlas} /> : <Waiting />}
      </Suspense>
    </View>
  );
}
