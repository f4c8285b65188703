import { getAppIconName, setAlternateAppIcon } from "expo-alternate-app-icons";

import type { IconId } from "@/src/features/settings/domain/settings";

/** As app.json names them. */
const ALTERNATES = {
  paper: null,
  night: "Night",
  greenbar: "Greenbar",
  glow: "Glow",
  stencil: "Stencil",
} as const satisfies Record<IconId, string | null>;

/** iOS announces each change, and Android may close the app for it. */
export async function wearIcon(id: IconId): Promise<void> {
  if (getAppIconName() !== ALTERNATES[id]) await setAlternateAppIcon(ALTERNATES[id]);
}
