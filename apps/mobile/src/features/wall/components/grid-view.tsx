import {
  cellSpanM,
  gridSections,
  totalsOfRoutes,
  WALL_PALETTES,
  type WallRoute,
} from "@route-receipt/wall";
import { printDate } from "@route-receipt/workout";
import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, useWindowDimensions, View } from "react-native";

import { Label } from "@/src/components/label";

import { RouteShape } from "./route-shape";
import { type Arrangement, type GridRow, layOutGrid } from "../domain/grid-rows";
import { useLook } from "../hooks/use-look";
import { useWording } from "../hooks/use-wording";

type Props = {
  routes: readonly WallRoute[];
  arrangement: Arrangement;
  width: number;
  onOpen: (route: WallRoute) => void;
};

const MARGIN = 8;
const MAX_FONT_SCALE = 2;

export function GridView({ routes, arrangement, width, onOpen }: Props) {
  const { t } = useTranslation();
  const { paper } = WALL_PALETTES[useLook().theme];
  const fontScale = Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  const { rows, side, spanM } = useMemo(
    () => ({
      ...layOutGrid(
        gridSections(routes, arrangement),
        arrangement.density,
        width - 2 * MARGIN,
        fontScale,
      ),
      spanM: cellSpanM(routes, arrangement),
    }),
    [routes, arrangement, width, fontScale],
  );
  // Under a month's heading, a cell need not repeat the year.
  const datePattern = t(arrangement.grouping === "none" ? "dates.shortWithYear" : "dates.short");

  return (
    <FlatList
      key={`${arrangement.grouping} ${arrangement.order} ${routes.length}`}
      style={{ flex: 1, backgroundColor: paper }}
      contentContainerStyle={{ paddingHorizontal: MARGIN }}
      data={rows}
      getItemLayout={(_, index) => ({
        offset: rows[index].offset,
        length: rows[index].length,
        index,
      })}
      renderItem={({ item }) =>
        item.kind === "heading" ? (
          <Heading row={item} />
        ) : (
          <Cells row={item} side={side} spanM={spanM} datePattern={datePattern} onOpen={onOpen} />
        )
      }
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={5}
    />
  );
}

function Heading({ row }: { row: Extract<GridRow, { kind: "heading" }> }) {
  const { title, routes, length } = row;
  return (
    <View
      className="mx-2 flex-row items-end justify-between gap-3 border-b border-border pb-1.5"
      style={{ height: length }}
    >
      <Label role="heading" size="strong" numberOfLines={1} confined>
        {title}
      </Label>
      <Label size="small" tone="muted" className="shrink" numberOfLines={1} confined>
        {useWording().totals(totalsOfRoutes(routes))}
      </Label>
    </View>
  );
}

type CellsProps = Pick<Props, "onOpen"> & {
  row: GridRow;
  side: number;
  spanM: number | null;
  datePattern: string;
};

const Cells = memo(function Cells({ row, side, spanM, datePattern, onOpen }: CellsProps) {
  const wording = useWording();
  const { ink } = WALL_PALETTES[useLook().theme];
  return (
    <View className="flex-row" style={{ height: row.length }}>
      {row.routes.map((route) => (
        <Pressable
          key={route.workout.id}
          role="button"
          aria-label={wording.route(route.workout)}
          onPress={() => onOpen(route)}
          className="items-center active:opacity-50"
          style={{ width: side }}
        >
          <RouteShape outline={route.outline} side={side} colour={ink} spanM={spanM} />
          <Label size="caption" className="-mt-1" numberOfLines={1}>
            {wording.distance(route.workout)}
          </Label>
          <Label size="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
            {printDate(route.workout.localDate, datePattern)}
          </Label>
        </Pressable>
      ))}
    </View>
  );
});
