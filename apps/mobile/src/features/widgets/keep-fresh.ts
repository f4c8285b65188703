import { AppState } from "react-native";

import type { Store } from "@/db/store";

import { readFeed } from "./data/read-feed";
import { createRefresher } from "./refresher";
import type { WidgetHost } from "./widget-host";

/** The one subscriber. It lives outside React, because the system also starts the app with no screen. */
export function keepWidgetsFresh(store: Store, host: WidgetHost): void {
  const readNow = () => readFeed(store, Date.now());
  const refresher = createRefresher(async () => host.publish(await readNow()));

  host.answerWith?.(readNow);
  store.onChange(() => {
    if (AppState.currentState === "active") refresher.soon();
    else refresher.now();
  });
  // Coming back may be on a new day or in a new time zone, and leaving is when widgets are seen.
  AppState.addEventListener("change", refresher.now);
  refresher.now();
}
