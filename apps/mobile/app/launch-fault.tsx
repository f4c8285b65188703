import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useColorScheme, View } from "react-native";

import { Fault } from "@/src/components/blank-slate";
import { ThemeScope } from "@/src/components/theme/theme-scope";
import { themeOf } from "@/src/components/theme/tokens";

/** Stands in for the whole app when the database, and so the settings, cannot be opened. */
export function LaunchFault({ error }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ThemeScope theme={themeOf(useColorScheme() === "dark" ? "dark" : "light", "classic")}>
      <View className="flex-1 bg-page">
        <Fault title={t("faults.cannotOpen")} error={error} />
      </View>
    </ThemeScope>
  );
}
