import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import { type ReactElement, Suspense } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";

import { Fault, Waiting } from "@/src/components/blank-slate";

type Props = { children: ReactElement };

/** A screen that throws or is still loading takes no other screen with it. */
function ScreenGuard({ children }: Props) {
  return (
    <ErrorBoundary FallbackComponent={ScreenFault} onReset={useQueryErrorResetBoundary().reset}>
      <Suspense fallback={<Waiting />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

function ScreenFault({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 bg-page">
      <Fault error={error} onRetry={resetErrorBoundary} />
    </View>
  );
}

export function guardScreen({ children }: Props) {
  return <ScreenGuard>{children}</ScreenGuard>;
}
