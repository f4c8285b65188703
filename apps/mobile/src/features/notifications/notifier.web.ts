import type { Notifier } from "./notifier-type";

/** Nothing happens in a browser while its page is closed, so there is nothing to notify of. */
export const notifier: Notifier = {
  readAccess: async () => "unavailable",
  requestAccess: async () => {},
  post: async () => {},
  dismissAll: async () => {},
  watchTaps: () => () => {},
};
