import { useEffect } from "react";

import { useCityNaming } from "@/src/features/cities/hooks/use-city-naming";
import { DropTarget } from "@/src/features/file-import/components/drop-target";
import { HealthService } from "@/src/features/health/components/health-service";
import { openDayOnTap } from "@/src/features/notifications/open-on-tap";
import { refreshAccess } from "@/src/features/permissions/requests";
import { useEntitlementWatch } from "@/src/features/pro/hooks/use-entitlement-watch";
import { useTabIcon } from "@/src/features/profile/hooks/use-app-icon";
import { CaptureStage } from "@/src/features/receipts/export/capture";
import { LiveFrame } from "@/src/features/recorder/components/live-frame";
import { useRecoveryOffer } from "@/src/features/recorder/hooks/use-recovery-offer";
import { useEntryPoints } from "@/src/features/recorder/lock-screen/use-entry-points";
import { emptyOutbox } from "@/src/features/sharing/hand-over";
import { warmUpStage } from "@/src/features/wall/stage-loader";
import { useOnForeground } from "@/src/lib/use-on-foreground";

/** What runs, or is drawn, for as long as the app does. Navigation is ready by the time it mounts. */
export function Services() {
  useCityNaming();
  useEffect(warmUpStage, []);
  useEffect(emptyOutbox, []);
  useOnForeground(refreshAccess);
  useEffect(() => openDayOnTap(), []);
  useEntitlementWatch();
  useTabIcon();
  useEntryPoints();
  useRecoveryOffer();
  return (
    <>
      <HealthService />
      <DropTarget />
      <CaptureStage />
      <LiveFrame />
    </>
  );
}
