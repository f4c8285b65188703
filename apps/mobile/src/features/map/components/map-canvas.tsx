import {
  drawColouredRoutes,
  type Point,
  toWorld,
  type TypedOutline,
  type Viewport,
} from "@route-receipt/wall";
import { type Atlas, loadBaseMap, MAP_PALETTES } from "@route-receipt/wall/basemap";
import { type Circle, type Position, positionAt } from "@route-receipt/workout";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PanZoomCanvas } from "@/src/components/canvas/pan-zoom-canvas";
import { IconButton } from "@/src/components/icon-button";
import { useTheme } from "@/src/components/theme/theme-scope";

import { MapFurniture } from "./map-furniture";
import { drawPins, type Scene } from "../domain/scene";
import { useMapCamera } from "../hooks/use-map-camera";

export type MapProps = Scene & {
  /** For screen readers. */
  label: string;
  /** The map moves to this circle whenever its centre changes. */
  focus?: Circle | null;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Gives the middle of the map each time it comes to rest. */
  onMove?: (middle: Position) => void;
};

type Props = MapProps & { atlas: Atlas };

const NO_ROUTES: TypedOutline[] = [];
const ZOOM_STEP = 2;

function atPosition(handler?: (position: Position) => void) {
  if (!handler) return undefined;
  return (point: Point, viewport: Viewport) => {
    const { x, y } = toWorld(viewport, point);
    handler(positionAt(x, y));
  };
}

export function MapCanvas({ atlas, label, focus, onPress, onLongPress, onMove, ...scene }: Props) {
  const { t } = useTranslation("map");
  const { scheme, colours } = useTheme();
  const { canvas, ...camera } = useMapCamera(scene, focus);
  const { routes = NO_ROUTES, circles, markers, position } = scene;
  const dot = position ?? scene.stillPosition;
  const { land } = MAP_PALETTES[scheme];

  // A route that grows with every fix goes in the overlay, so that the tiles are not painted again.
  const [stillRoutes, liveRoutes] = position ? [NO_ROUTES, routes] : [routes, NO_ROUTES];
  const draw = useCallback(
    async (viewport: Viewport) => {
      const base = await loadBaseMap(atlas, viewport, scheme);
      const ink = drawColouredRoutes(stillRoutes, viewport, scheme);
      return base ? [base.ground, ink, base.labels].map((marks) => ({ marks })) : ink;
    },
    [atlas, scheme, stillRoutes],
  );
  const overlay = useCallback(
    (viewport: Viewport) => [
      ...drawColouredRoutes(liveRoutes, viewport, scheme),
      ...drawPins({ circles, markers, position: dot }, viewport, { ...colours, casing: land }),
    ],
    [liveRoutes, scheme, circles, markers, dot, colours, land],
  );

  return (
    <PanZoomCanvas
      ref={canvas}
      label={label}
      background={land}
      draw={draw}
      overlay={overlay}
      home={camera.home}
      onGesture={camera.onGesture}
      onTap={atPosition(onPress)}
      onLongPress={atPosition(onLongPress)}
      onSettle={(viewport) => {
        camera.onSettle(viewport);
        onMove?.(positionAt(viewport.x, viewport.y));
      }}
    >
      {camera.viewport && <MapFurniture viewport={camera.viewport} />}
      <View className="absolute right-2 top-2 gap-2">
        <IconButton
          filled
          label={t("zoomIn")}
          icon="add"
          onPress={() => camera.zoomBy(ZOOM_STEP)}
        />
        <IconButton
          filled
          label={t("zoomOut")}
          icon="remove"
          onPress={() => camera.zoomBy(1 / ZOOM_STEP)}
        />
        {position && !camera.isFollowing && (
          <IconButton filled label={t("follow")} icon="locate-outline" onPress={camera.follow} />
        )}
        {!position && [routes, circles, markers].some((list) => list?.length) && (
          <IconButton filled label={t("fit")} icon="scan-outline" onPress={camera.fit} />
        )}
      </View>
    </PanZoomCanvas>
  );
}
