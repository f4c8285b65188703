import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { widgetFor } from "./android/resizable-slip";
import { WIDGET_NAMES } from "./slips/families";
import type { WidgetHost } from "./widget-host";

let published = "";

export const host: WidgetHost = {
  async publish(feed) {
    const shown = JSON.stringify([feed.timeline[0].model, feed.themeColour]);
    if (shown === published) return;
    for (const widgetName of WIDGET_NAMES)
      await requestWidgetUpdate({ widgetName, renderWidget: (info) => widgetFor(info, feed) });
    published = shown;
  },

  // Android has no timelines. It wakes the app every half hour, and when a widget is added or resized.
  answerWith(readFeed) {
    registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction !== "WIDGET_DELETED") renderWidget(widgetFor(widgetInfo, await readFeed()));
    });
  },

  offerToPin: (widgetName) => requestPinWidget({ widgetName }),
};
