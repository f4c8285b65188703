import { useQuery } from "@tanstack/react-query";

import { store } from "@/db";
import { useScreenVeil } from "@/src/features/privacy/hooks/use-veil";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { useToday } from "@/src/lib/use-today";

import { readFeed, type WidgetFeed } from "../data/read-feed";

/** What the widgets show now. */
export function useFeed(): WidgetFeed | undefined {
  const queryKey = ["workouts", "widgets", useToday(), useSettings(), useScreenVeil()];
  return useQuery({ queryKey, queryFn: () => readFeed(store, Date.now()), throwOnError: true })
    .data;
}
