import { addDays, deviceDateAt, deviceMidnightMs, type LocalDate } from "@route-receipt/workout";
import { useEffect, useState } from "react";

import { useOnForeground } from "./use-on-foreground";

/** Moves on at midnight, whether the app is open then or comes back later. */
export function useToday(): LocalDate {
  const [checkedMs, setCheckedMs] = useState(Date.now);
  useOnForeground(() => setCheckedMs(Date.now()));

  useEffect(() => {
    const nextMidnightMs = deviceMidnightMs(addDays(deviceDateAt(checkedMs), 1));
    const timer = setTimeout(() => setCheckedMs(Date.now()), nextMidnightMs - checkedMs);
    return () => clearTimeout(timer);
  }, [checkedMs]);

  return deviceDateAt(checkedMs);
}
