import type { WidgetHost } from "./widget-host";

/** A browser has no widgets. */
export const host: WidgetHost | null = null;
