import type { WallRoute } from "@route-receipt/wall";
import { useMemo } from "react";
import { FlatList } from "react-native";

import { RouteRow } from "./route-row";

type Props = { routes: readonly WallRoute[]; onOpen: (route: WallRoute) => void };

/** The wall in words, newest first. */
export function RouteList({ routes, onOpen }: Props) {
  const ordered = useMemo(
    () => [...routes].sort((a, b) => b.workout.startMs - a.workout.startMs),
    [routes],
  );
  return (
    <FlatList
      className="flex-1 bg-page"
      contentContainerClassName="w-full max-w-column self-center px-4 py-2"
      data={ordered}
      keyExtractor={({ workout }) => workout.id}
      renderItem={({ item }) => <RouteRow route={item} onOpen={onOpen} />}
      windowSize={7}
    />
  );
}
