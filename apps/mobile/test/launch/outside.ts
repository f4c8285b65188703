import { Paths } from "expo-file-system";

/** What the system was last given to show outside the app. */
export const outside = {
  widgets: new Map<string, unknown>(),
  lockScreen: null as { isPaused: boolean } | null,
};

const liveActivity = {
  update: async (json: string) => (outside.lockScreen = JSON.parse(json)),
  end: async () => (outside.lockScreen = null),
};

export const expoWidgets = {
  widgetsDirectory: Paths.document.uri,
  Widget: function (name: string) {
    return {
      getTimeline: async () => outside.widgets.get(name) ?? [],
      updateTimeline: (entries: object[]) => outside.widgets.set(name, entries),
      reload() {},
    };
  },
  LiveActivityFactory: function () {
    return {
      getInstances: () => (outside.lockScreen ? [liveActivity] : []),
      start: liveActivity.update,
    };
  },
};

export const androidWidget = {
  getWidgetInfo: async (widgetName: string) => [
    { widgetName, widgetId: 1, width: 340, height: 160, screenInfo: { density: 3 } },
  ],
  drawWidgetById: (drawing: object, name: string) => outside.widgets.set(name, drawing),
};
