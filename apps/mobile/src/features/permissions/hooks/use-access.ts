import { useQuery } from "@tanstack/react-query";

import {
  useHealthAccess,
  useHealthLooksEmpty,
} from "@/src/features/health/hooks/use-health-access";
import { notifier } from "@/src/features/notifications/notifier";

import type { Access, LocationAccess } from "../domain/access";
import { readLocationAccess } from "../location";

export function useLocationAccess(): LocationAccess | undefined {
  return useQuery({ queryKey: ["access", "location"], queryFn: readLocationAccess }).data;
}

/** Undefined until every answer is in. */
export function useAccess(): Access | undefined {
  const health = useHealthAccess();
  const healthLooksEmpty = useHealthLooksEmpty();
  const location = useLocationAccess();
  const { data: notifications } = useQuery({
    queryKey: ["access", "notifications"],
    queryFn: notifier.readAccess,
  });
  return (
    health && location && notifications && { health, healthLooksEmpty, location, notifications }
  );
}
