import { Asset } from "expo-asset";

import type { IconId } from "@/src/features/settings/domain/settings";

import { ICON_PREVIEWS } from "./previews";

/** A browser's nearest thing to an app icon is the tab's. */
export async function wearIcon(id: IconId): Promise<void> {
  const link =
    document.querySelector<HTMLLinkElement>("link[rel~=icon]") ?? document.createElement("link");
  document.head.append(
    Object.assign(link, { rel: "icon", href: Asset.fromModule(ICON_PREVIEWS[id]).uri }),
  );
}
