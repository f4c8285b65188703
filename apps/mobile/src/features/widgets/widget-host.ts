import type { WidgetFeed } from "./data/read-feed";
import type { WidgetName } from "./slips/families";

/** A platform's widgets. */
export type WidgetHost = {
  /** Reloads only the widgets that the feed changes. */
  publish(feed: WidgetFeed): Promise<void>;
  /** Where the system asks the app for a widget, as opposed to replaying a timeline. */
  answerWith?(readFeed: () => Promise<WidgetFeed>): void;
  /** Where an app may offer to place a widget. False if the launcher does not allow it. */
  offerToPin?(name: WidgetName): Promise<boolean>;
};
