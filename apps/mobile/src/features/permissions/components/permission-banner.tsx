import { GapNotice } from "./gap-notice";
import { bannerGap, bannerOf } from "../domain/gaps";
import { useAccess } from "../hooks/use-access";
import { useDismissedGaps } from "../hooks/use-dismissed-gaps";

export function PermissionBanner() {
  const access = useAccess();
  const { dismissed, dismiss } = useDismissedGaps();
  const gap = access && dismissed && bannerGap(access, dismissed);
  if (!gap) return null;
  return (
    <GapNotice gap={gap} onDismiss={bannerOf(gap) === "soft" ? () => dismiss(gap) : undefined} />
  );
}
