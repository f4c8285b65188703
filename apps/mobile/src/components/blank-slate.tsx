import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { explainFault } from "@/src/lib/faults";

import { Button } from "./button";
import { Icon } from "./icon";
import { Label } from "./label";
import { useTheme } from "./theme/theme-scope";

type Props = { picture: ReactNode; title: string; message?: string; children?: ReactNode };

/** Fills the place of content that is not there, and says what to do next. */
export function BlankSlate({ picture, title, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-6">
      {picture}
      <Label size="heading" className="mt-2 text-center">
        {title}
      </Label>
      {message && (
        <Label tone="muted" className="w-full max-w-[360px] text-center">
          {message}
        </Label>
      )}
      {children && <View className="mt-2 gap-2">{children}</View>}
    </View>
  );
}

export function Waiting() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("loading")}
      className="grow p-8"
      color={useTheme().colours.muted}
    />
  );
}

type FaultProps = { title?: string; error: unknown; onRetry?: () => void; children?: ReactNode };

export function Fault({ title, error, onRetry, children }: FaultProps) {
  const { t } = useTranslation();
  return (
    <BlankSlate
      picture={<Icon name="alert-circle-outline" size={40} tone="error" />}
      title={title ?? t("faults.cannotShow")}
      message={explainFault(error)}
    >
      {onRetry && <Button look="secondary" label={t("retry")} onPress={onRetry} />}
      {children}
    </BlankSlate>
  );
}
