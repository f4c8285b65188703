import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect, useMemo } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";

import { ThemeScope } from "@/src/components/theme/theme-scope";
import { themeOf } from "@/src/components/theme/tokens";
import { useThemeColour } from "@/src/features/profile/hooks/use-theme-colour";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

type Props = { children: ReactNode };

export function AppTheme({ children }: Props) {
  const { appearance } = useSettings();
  const themeColour = useThemeColour();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = useMemo(() => themeOf(scheme, themeColour), [scheme, themeColour]);

  // The system draws the keyboard, the share sheet and the space behind the app.
  useEffect(() => {
    if (Platform.OS !== "web")
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);
  useEffect(() => void setBackgroundColorAsync(theme.colours.page), [theme]);

  return (
    <ThemeScope theme={theme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeScope>
  );
}
