import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { shownToast } from "@/src/lib/toast";
import { useSignal } from "@/src/lib/use-signal";

import { Button } from "./button";
import { IconButton } from "./icon-button";
import { Label } from "./label";

const SHORTEST_STAY_MS = 6000;
const READING_MS_PER_LETTER = 80;
const ABOVE_TAB_BAR = 72;

export function ToastHost() {
  const { t } = useTranslation();
  const toast = useSignal(shownToast);
  const { bottom } = useSafeAreaInsets();
  const dismiss = () => shownToast.set(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => shownToast.set(null),
      Math.max(SHORTEST_STAY_MS, toast.message.length * READING_MS_PER_LETTER),
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom: bottom + ABOVE_TAB_BAR }}
    >
      <View
        role="alert"
        className="w-full max-w-column flex-row items-center rounded-card border border-muted bg-chrome pl-4"
      >
        <Label className="flex-1 py-3">{message}</Label>
        {action && (
          <Button
            look="quiet"
            label={action.label}
            onPress={() => {
              dismiss();
              action.onPress();
            }}
          />
        )}
        <IconButton label={t("dismiss")} icon="close" onPress={dismiss} />
      </View>
    </View>
  );
}
