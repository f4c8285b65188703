import "@/global.css";
import "@/src/i18n";

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { QuestionHost } from "@/src/components/question-host";
import { ToastHost } from "@/src/components/toast-host";
import { queryClient } from "@/src/lib/query-client";

import { AppTheme } from "./app-theme";
import { LaunchFault } from "./launch-fault";
import { RootStack } from "./root-stack";

export function App() {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary FallbackComponent={LaunchFault}>
            <Suspense>
              <AppTheme>
                <BottomSheetModalProvider>
                  <RootStack />
                </BottomSheetModalProvider>
                <ToastHost />
                <QuestionHost />
              </AppTheme>
            </Suspense>
          </ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
