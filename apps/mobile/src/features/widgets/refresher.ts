/** An import writes many times a second, and the system rations reloads. */
const GAP_MS = 5000;

type Refresher = {
  /** Refreshes at once, unless one has just run: then once more when the gap is over. */
  soon(): void;
  /** Skips the gap, as timers stop once the app is out of sight. */
  now(): void;
};

/** Runs one refresh at a time. A failure is logged and never reaches whoever asked. */
export function createRefresher(refresh: () => Promise<void>): Refresher {
  let isRunning = false;
  let wanted: "soon" | "now" | null = null;
  let gap: ReturnType<typeof setTimeout> | null = null;

  async function runIfDue(): Promise<void> {
    if (isRunning || !wanted || (gap !== null && wanted === "soon")) return;
    if (gap !== null) clearTimeout(gap);
    wanted = null;
    isRunning = true;
    try {
      await refresh();
    } catch (error) {
      console.warn("Widgets were not refreshed.", error);
    }
    isRunning = false;
    gap = setTimeout(() => {
      gap = null;
      void runIfDue();
    }, GAP_MS);
    return runIfDue();
  }

  return {
    soon() {
      wanted ??= "soon";
      void runIfDue();
    },
    now() {
      wanted = "now";
      void runIfDue();
    },
  };
}
