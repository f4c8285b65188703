import type { ThemeColour } from "@/src/features/settings/domain/settings";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { createSignal } from "@/src/lib/signal";
import { useSignal } from "@/src/lib/use-signal";

/** A Pro colour that a free user is trying on. It is never stored. */
export const triedColour = createSignal<ThemeColour | null>(null);

export function useThemeColour(): ThemeColour {
  const { themeColour } = useSettings();
  return useSignal(triedColour) ?? themeColour;
}
