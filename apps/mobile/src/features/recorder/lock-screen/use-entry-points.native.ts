import { useEffect } from "react";

import { watchEntryPoints } from "./entry-points";

export function useEntryPoints(): void {
  useEffect(() => watchEntryPoints(), []);
}
