import { useQuery } from "@tanstack/react-query";

import { useSignal } from "@/src/lib/use-signal";

import type { HealthAccess } from "../domain/health-store";
import { healthStore } from "../stores/health-store";
import { healthLooksEmpty } from "../sync";

export function useHealthAccess(): HealthAccess | undefined {
  return useQuery({ queryKey: ["access", "health"], queryFn: healthStore.readAccess }).data;
}

export function useHealthLooksEmpty(): boolean {
  return useSignal(healthLooksEmpty);
}
