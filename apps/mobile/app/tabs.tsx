import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/src/components/icon";
import { useTheme } from "@/src/components/theme/theme-scope";
import type { TabRoutes } from "@/src/lib/routes";

import { guardScreen } from "./screen-guard";
import { HomeScreen } from "./screens/home";
import { ProfileScreen } from "./screens/profile";
import { SummariesScreen } from "./screens/summaries";
import { WallScreen } from "./screens/wall";

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: "today-outline",
  Summaries: "receipt-outline",
  Wall: "map-outline",
  Profile: "person-circle-outline",
};

export function Tabs() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guardScreen}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} size={24} tone={focused ? "accent" : "muted"} />
        ),
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.muted,
        tabBarLabelStyle: { fontSize: 11, fontWeight: "600" },
        tabBarStyle: { height: 56 + bottom, elevation: 0 },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Summaries" component={SummariesScreen} />
      <Tab.Screen name="Wall" component={WallScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
