import { selectRoutes, type WallFilter, type WallRoute, type WallView } from "@route-receipt/wall";
import { useMemo, useState } from "react";

import { ensureAccess } from "@/src/features/pro/access";
import { useIsLocked } from "@/src/features/pro/hooks/use-entitlement";

/** Which routes are shown, and in which view. */
export function useWallChoices(all: readonly WallRoute[]) {
  const [chosenFilter, setFilter] = useState<WallFilter>({});
  const [chosenView, setView] = useState<WallView>("line");
  const isLocked = useIsLocked();

  // A city can go while it is chosen: merged into another, or "Unknown" named at last.
  const filter = useMemo(
    () =>
      all.some(({ workout }) => workout.cityId === chosenFilter.cityId)
        ? chosenFilter
        : { ...chosenFilter, cityId: undefined },
    [all, chosenFilter],
  );
  const routes = useMemo(() => selectRoutes(all, filter), [all, filter]);

  return {
    routes,
    filter,
    changeFilter: (change: WallFilter) => setFilter({ ...filter, ...change }),
    view: isLocked(`wall:${chosenView}`) ? "line" : chosenView,
    isViewLocked: (view: WallView) => isLocked(`wall:${view}`),
    chooseView: async (view: WallView) => {
      if (!isLocked(`wall:${view}`) || (await ensureAccess([`wall:${view}`]))) setView(view);
    },
  };
}
