import { useQueryErrorResetBoundary } from "@tanstack/react-query";
import { type ReactElement, Suspense } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { Fault, Waiting } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { ScreenBody } from "@/src/components/screen";
import { navigator } from "@/src/lib/routes";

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
  const { t } = useTranslation();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScreenBody>
        <Fault error={error} onRetry={resetErrorBoundary}>
          {navigator.canGoBack() && (
            <Button look="quiet" label={t("back")} onPress={navigator.goBack} />
          )}
        </Fault>
      </ScreenBody>
    </SafeAreaView>
  );
}

export function guardScreen({ children }: Props) {
  return <ScreenGuard>{children}</ScreenGuard>;
}
