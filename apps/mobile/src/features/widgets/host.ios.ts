import { Directory } from "expo-file-system";
import { createWidget, widgetsDirectory } from "expo-widgets";

import { editionOf, type Entry, type WidgetProps } from "./ios/entries";
import { SlipLayout } from "./ios/layout";
import { addMissingPictures, removeOtherPictures } from "./ios/picture-folder";
import { WIDGET_NAMES } from "./slips/families";
import type { WidgetHost } from "./widget-host";

const widgets = WIDGET_NAMES.map((name) => ({
  name,
  widget: createWidget<WidgetProps>(name, SlipLayout),
}));

/** Stored props come back with their keys in any order. */
const printed = (entries: Entry[]): string =>
  entries.map(({ date, props }) => [date.getTime(), Object.entries(props).sort()]).join();

export const host: WidgetHost = {
  async publish(feed) {
    const folder = new Directory(widgetsDirectory, "pictures");
    folder.create({ idempotent: true });
    const { entries, pictures } = editionOf(feed, folder.uri);

    // New pictures go in before the timeline that names them, and old ones go out after it.
    const hasNewPictures = await addMissingPictures(folder, pictures);
    for (const { name, widget } of widgets) {
      const isChanged = printed(await widget.getTimeline()) !== printed(entries[name]);
      if (isChanged) widget.updateTimeline(entries[name]);
      else if (hasNewPictures) widget.reload();
    }
    removeOtherPictures(folder, pictures);
  },
};
