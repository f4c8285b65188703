import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { usePrefetchQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useTheme } from "@/src/components/theme/theme-scope";
import { useWasOnboarded } from "@/src/features/onboarding/use-onboarding";
import { veilQuery } from "@/src/features/privacy/hooks/use-veil";
import { useEntitlement } from "@/src/features/pro/hooks/use-entitlement";
import { navigator, type StackRoutes } from "@/src/lib/routes";

import { linking } from "./linking";
import { guardScreen } from "./screen-guard";
import { ImportScreen } from "./screens/import";
import { LicencesScreen } from "./screens/licences";
import { OnboardingScreen } from "./screens/onboarding";
import { PaywallScreen } from "./screens/paywall";
import { ReceiptScreen } from "./screens/receipt";
import { RecorderScreen } from "./screens/recorder";
import { StreetMapsScreen } from "./screens/street-maps";
import { WidgetsScreen } from "./screens/widgets";
import { ZonesScreen } from "./screens/zones";
import { Services } from "./services";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  const { scheme, colours } = useTheme();
  // React holds a screen that has suspended back for 300 ms, so what most screens need is read here.
  usePrefetchQuery(veilQuery);
  useEntitlement();
  const wasOnboarded = useWasOnboarded();
  const [isReady, setReady] = useState(false);
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    primary: colours.accent,
    background: colours.page,
    card: colours.chrome,
    text: colours.text,
    border: colours.border,
  };

  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={{ ...base, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        initialRouteName={wasOnboarded ? "Tabs" : "Onboarding"}
        screenLayout={guardScreen}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Receipt"
          component={ReceiptScreen}
          getId={({ params }) => params.workoutId}
          options={({ route }) => ({ animation: route.params.print ? "fade" : "default" })}
        />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="StreetMaps" component={StreetMapsScreen} />
        <Stack.Screen name="Widgets" component={WidgetsScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: "slide_from_bottom" }}
        />
        <Stack.Screen name="Zones" component={ZonesScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
      {isReady && <Services />}
    </NavigationContainer>
  );
}
