import type { Look } from "@route-receipt/wall";
import { useMemo } from "react";

import { useTheme } from "@/src/components/theme/theme-scope";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

export function useLook(): Look {
  const theme = useTheme().scheme;
  const { units } = useSettings();
  return useMemo(() => ({ theme, units }), [theme, units]);
}
