import type { Entry } from "@/src/features/widgets/ios/entries";
import type { Family } from "@/src/features/widgets/slips/families";

import { compileLayout, loadLayout, type WidgetNode } from "../widget-runtime";

export const IOS_MODES = {
  light: { colorScheme: "light", widgetRenderingMode: "fullColor" },
  dark: { colorScheme: "dark", widgetRenderingMode: "fullColor" },
  tinted: { colorScheme: "dark", widgetRenderingMode: "accented" },
  locked: { colorScheme: "dark", widgetRenderingMode: "vibrant" },
};

export type IosMode = keyof typeof IOS_MODES;

const render = loadLayout(compileLayout("src/features/widgets/ios/layout.tsx", "SlipLayout"));

/** The tree that the extension would hand to SwiftUI. */
export function renderOnIos(
  props: Entry["props"],
  family: Family,
  mode: IosMode = "light",
): WidgetNode {
  return render(props, { widgetFamily: family, ...IOS_MODES[mode] });
}

/** The entry that the system shows at a moment. */
export function entryInForce<Dated extends { date: Date }>(entries: Dated[], atMs: number): Dated {
  return entries.filter(({ date }) => date.getTime() <= atMs).at(-1)!;
}
