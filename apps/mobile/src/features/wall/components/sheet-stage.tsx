import { useNavigation } from "@react-navigation/native";
import {
  captionAt,
  composeSheet,
  drawHighlight,
  drawSheet,
  panesOf,
  type Point,
  roamOf,
  routesAt,
  type SheetView,
  type Size,
  type Viewport,
  WALL_PALETTES,
  type WallRoute,
  wholeSheet,
} from "@route-receipt/wall";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { PanZoomCanvas, type PanZoomHandle } from "@/src/components/canvas/pan-zoom-canvas";
import { IconButton } from "@/src/components/icon-button";
import { MapFurniture } from "@/src/features/map/components/map-furniture";
import { useAtlas } from "@/src/features/map/hooks/use-atlas";

import { Footer, FOOTER_HEIGHT, Hint } from "./footer";
import { PickSheet } from "./pick-sheet";
import { HeatKey, TypeKey } from "./sheet-key";
import { useLook } from "../hooks/use-look";
import { useWording } from "../hooks/use-wording";

type Props = {
  routes: readonly WallRoute[];
  view: SheetView;
  /** Of the picture and the footer together. */
  size: Size;
  onOpen: (route: WallRoute) => void;
  onList: (routes: readonly WallRoute[]) => void;
  onChooseCity: (cityId: string | null) => void;
};

const MARGIN = 16;

/** Line, Heat and Map: three ways to draw one sheet, under one camera. */
export function SheetStage({ routes, view, size, onOpen, onList, onChooseCity }: Props) {
  const { t } = useTranslation("wall");
  const wording = useWording();
  const navigation = useNavigation();
  const look = useLook();
  const loadedAtlas = useAtlas();
  const atlas = view === "map" ? loadedAtlas : null;
  const canvas = useRef<PanZoomHandle>(null);
  const [lit, setLit] = useState<WallRoute>();
  const [candidates, setCandidates] = useState<WallRoute[]>();
  const [isMapMissing, setIsMapMissing] = useState(false);
  const [resting, setResting] = useState<Viewport>();

  const { width } = size;
  const height = size.height - FOOTER_HEIGHT;
  const sheet = useMemo(
    () => composeSheet(routes, { width, height }, MARGIN),
    [routes, width, height],
  );
  const home = useCallback(() => wholeSheet(sheet), [sheet]);
  const roam = useMemo(() => roamOf(sheet), [sheet]);
  const draw = useCallback(
    async (over: Viewport) => {
      // The atlas is a moment away, and line art would only flash by.
      if (view === "map" && !atlas) return [];
      const drawn = await drawSheet(sheet, over, { ...look, view, atlas });
      setIsMapMissing(drawn.view !== view);
      return drawn.drawing;
    },
    [sheet, look, view, atlas],
  );
  const overlay = useMemo(
    () => lit && ((over: Viewport) => drawHighlight(sheet, over, lit, look.theme)),
    [sheet, lit, look],
  );

  const open = (route: WallRoute) => {
    setLit(route);
    setCandidates(undefined);
    onOpen(route);
  };
  const onTap = (point: Point, over: Viewport) => {
    const captioned = captionAt(sheet, over, point);
    if (captioned) return onChooseCity(captioned.cityId);
    const near = routesAt(sheet, over, point);
    if (near.length === 1) open(near[0]);
    else if (near.length > 1) setCandidates(near);
  };

  // Each panel has a scale of its own, so the bar shows only while one is alone in sight.
  const panes = resting ? panesOf(sheet, resting) : [];
  const notes = {
    line: <Hint text={t(sheet.panels.length > 1 ? "hints.city" : "hints.route")} />,
    heat: <HeatKey sheet={sheet} />,
    map: isMapMissing ? <Hint text={t("hints.noMap")} /> : <TypeKey sheet={sheet} />,
  };

  return (
    <>
      <PanZoomCanvas
        ref={canvas}
        label={t("picture", { view: t(`views.${view}`), routes: wording.routes(routes.length) })}
        background={WALL_PALETTES[look.theme].paper}
        draw={draw}
        home={home}
        roam={roam}
        overlay={overlay}
        onTouch={(point, over) => setLit(routesAt(sheet, over, point)[0])}
        onTap={onTap}
        onDoubleTap={() => setLit(undefined)}
        onSettle={setResting}
      >
        {atlas && !isMapMissing && resting && (
          <MapFurniture
            viewport={{ ...resting, ...panes[0]?.viewport, width }}
            hasScale={panes.length === 1}
          />
        )}
      </PanZoomCanvas>
      <Footer note={notes[view]}>
        {view === "map" && (
          <IconButton
            label={t("streetMaps")}
            icon="layers-outline"
            onPress={() => navigation.navigate("StreetMaps")}
          />
        )}
        <IconButton label={t("fit")} icon="scan-outline" onPress={() => canvas.current?.fit()} />
      </Footer>
      {candidates && (
        <PickSheet
          routes={candidates}
          onOpen={open}
          onListAll={() => {
            setCandidates(undefined);
            onList(candidates);
          }}
          onClose={() => setCandidates(undefined)}
        />
      )}
    </>
  );
}
