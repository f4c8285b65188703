import { useCityNaming } from "@/src/features/cities/hooks/use-city-naming";
import { DropTarget } from "@/src/features/file-import/components/drop-target";
import { HealthService } from "@/src/features/health/components/health-service";
import { useEntitlementWatch } from "@/src/features/pro/hooks/use-entitlement-watch";

/** What runs, or is drawn, for as long as the app does. Navigation is ready by the time it mounts. */
export function Services() {
  useCityNaming();
  useEntitlementWatch();
  return (
    <>
      <HealthService />
      <DropTarget />
    </>
  );
}
