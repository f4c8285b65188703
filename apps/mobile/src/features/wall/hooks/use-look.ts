import type { Look } from "@route-receipt/wall";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "@/src/components/theme/theme-scope";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

export function useLook(): Required<Look> {
  const { i18n } = useTranslation();
  const theme = useTheme().scheme;
  const { units } = useSettings();
  return useMemo(
    () => ({ theme, units, wording: i18n.getResourceBundle(i18n.language, "poster") }),
    [theme, units, i18n],
  );
}
