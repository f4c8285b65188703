import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { Fix } from "../domain/fix";
import { gps } from "../gps/gps";

/** Where the phone is before Start, so that a run begins with the receiver already locked on. */
export function usePreviewFix(isWanted: boolean): Fix | null {
  const [fix, setFix] = useState<Fix | null>(null);
  const isOn = useIsFocused() && isWanted;
  useEffect(() => (isOn ? gps.preview(setFix) : undefined), [isOn]);
  return isOn ? fix : null;
}
