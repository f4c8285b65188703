import { useNavigation } from "@react-navigation/native";
import type { SheetView, WallRoute, WallView } from "@route-receipt/wall";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";

import { Waiting } from "@/src/components/blank-slate";
import { useSize } from "@/src/lib/use-size";

import { GridFooter } from "./grid-footer";
import { GridView } from "./grid-view";
import { useStage } from "../stage-loader";
import { RouteList } from "./route-list";
import type { Arrangement } from "../domain/grid-rows";

type Props = {
  routes: readonly WallRoute[];
  view: WallView;
  arrangement: Arrangement;
  /** Shown in place of the view. */
  listed: readonly WallRoute[] | null;
  onArrange: (arrangement: Arrangement) => void;
  onList: (routes: readonly WallRoute[]) => void;
  onChooseCity: (cityId: string | null) => void;
};

/** The grid and the list lie over the canvas instead of replacing it, so its camera is kept. */
export function WallBody({
  routes,
  view,
  arrangement,
  listed,
  onArrange,
  onList,
  onChooseCity,
}: Props) {
  const navigation = useNavigation();
  const stage = useStage();
  const [size, onLayout] = useSize();
  const [sheetView, setSheetView] = useState<SheetView>("line");
  if (view !== "grid" && view !== sheetView) setSheetView(view);
  const open = useCallback(
    ({ workout }: WallRoute) => navigation.navigate("Receipt", { workoutId: workout.id }),
    [navigation],
  );

  return (
    <View className="flex-1 border-t border-border" onLayout={onLayout}>
      {size && (
        <Tier isCovered={view === "grid" || listed !== null}>
          {stage ? (
            <stage.SheetStage
              routes={routes}
              view={sheetView}
              size={size}
              onOpen={open}
              onList={onList}
              onChooseCity={onChooseCity}
            />
          ) : (
            <Waiting />
          )}
        </Tier>
      )}
      {size && view === "grid" && (
        <Tier isCovered={listed !== null}>
          <GridView routes={routes} arrangement={arrangement} width={size.width} onOpen={open} />
          <GridFooter arrangement={arrangement} onChange={onArrange} />
        </Tier>
      )}
      {listed && (
        <Tier isCovered={false}>
          <RouteList routes={listed} onOpen={open} />
        </Tier>
      )}
    </View>
  );
}

function Tier({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View
      aria-hidden={isCovered}
      className={`absolute inset-0 ${isCovered ? "web:invisible" : "web:visible"}`}
    >
      {children}
    </View>
  );
}
