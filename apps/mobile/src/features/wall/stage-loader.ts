import { loadSkia } from "@/src/lib/skia";

/** Long enough for Home to be on screen. */
const WARM_UP_AFTER_MS = 1500;

export async function loadStage(): Promise<typeof import("./components/sheet-stage")> {
  await loadSkia();
  return import("./components/sheet-stage");
}

/** Has Skia ready before the wall is opened. If that fails, the wall asks again and says so. */
export function warmUpStage(): () => void {
  const timer = setTimeout(() => loadStage().catch(() => undefined), WARM_UP_AFTER_MS);
  return () => clearTimeout(timer);
}
