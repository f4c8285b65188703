import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";

import { store } from "@/db";
import { ensureAccess } from "@/src/features/pro/access";
import { readSettings, writeSettings } from "@/src/features/settings/data/settings";
import type { IconId } from "@/src/features/settings/domain/settings";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

import { wearIcon } from "../icons/wear-icon";

async function changeIcon(iconId: IconId): Promise<void> {
  if (!(await ensureAccess([`icon:${iconId}`]))) return;
  const earlier = await readSettings(store);
  // Saved first, because Android may not let the app live to do it afterwards.
  await writeSettings(store, { iconId });
  try {
    await wearIcon(iconId);
  } catch (error) {
    await writeSettings(store, { iconId: earlier.iconId });
    throw error;
  }
}

export function useChangeIcon() {
  return useMutation({ mutationFn: changeIcon });
}

/** A phone remembers its icon. A browser has to be told at each launch. */
export function useTabIcon(): void {
  const { iconId } = useSettings();
  useEffect(() => {
    if (Platform.OS === "web") void wearIcon(iconId);
  }, [iconId]);
}
