import { GapNotice } from "./gap-notice";
import { isGap, locationStanding } from "../domain/gaps";
import { useLocationAccess } from "../hooks/use-access";

/** Why no route can be recorded, if that is so. */
export function LocationNotice() {
  const access = useLocationAccess();
  const standing = access && locationStanding(access);
  if (!standing || !isGap(standing) || standing === "locationNotAlways") return null;
  return <GapNotice gap={standing} />;
}
