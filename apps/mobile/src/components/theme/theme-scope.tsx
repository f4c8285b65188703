import { vars } from "nativewind";
import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";

import { type Theme, themeOf } from "./tokens";

const ThemeContext = createContext(themeOf("light", "classic"));

/** For colours that cannot be a class: icons, SVG and Skia. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

type Props = { theme: Theme; children: ReactNode };

/** Gives classes such as `bg-card` their values. A Modal needs its own, since a browser moves it out. */
export function ThemeScope({ theme, children }: Props) {
  const variables = Object.fromEntries(
    Object.entries(theme.colours).map(([name, colour]) => [`--${name}`, colour]),
  );
  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={vars(variables)}>
        {children}
      </View>
    </ThemeContext>
  );
}
