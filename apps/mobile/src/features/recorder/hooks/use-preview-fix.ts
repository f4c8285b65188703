import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { type Fix, type Reception, receptionOf, SIGNAL_LOST_MS } from "../domain/fix";
import { gps } from "../gps/gps";

/** Where the phone is before Start, so that a run begins with the receiver already locked on. */
export function usePreviewFix(isWanted: boolean): { fix: Fix | null; reception: Reception } {
  const [fix, setFix] = useState<Fix | null>(null);
  const [staleFix, setStaleFix] = useState<Fix | null>(null);
  const isOn = useIsFocused() && isWanted;
  useEffect(() => (isOn ? gps.preview(setFix) : undefined), [isOn]);
  useEffect(() => {
    const timer = setTimeout(() => setStaleFix(fix), SIGNAL_LOST_MS);
    return () => clearTimeout(timer);
  }, [fix]);
  return { fix, reception: fix && fix !== staleFix ? receptionOf(fix, fix.timeMs) : "searching" };
}
