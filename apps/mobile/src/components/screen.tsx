import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./icon-button";
import { Label } from "./label";

export const HEADER_HEIGHT = 60;

type Props = {
  title: string;
  subtitle?: string;
  /** The way out of a screen that is not a tab. */
  exit?: "back" | "close";
  actions?: ReactNode;
  children: ReactNode;
};

/** A header over a page, clear of the status bar and, outside the tabs, of the home bar. */
export function Screen({ title, subtitle, exit, actions, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: exit ? bottom : 0 }}>
      <View className="border-b border-border bg-chrome" style={{ paddingTop: top }}>
        <View
          style={{ minHeight: HEADER_HEIGHT }}
          className={`flex-row items-center gap-1 py-2 pr-2 ${exit ? "pl-1" : "pl-4"}`}
        >
          {exit && (
            <IconButton
              label={t(exit)}
              icon={exit === "back" ? "chevron-back" : "close"}
              onPress={navigation.goBack}
            />
          )}
          <View className="flex-1">
            <Label role="heading" size={exit ? "heading" : "title"} numberOfLines={2} confined>
              {title}
            </Label>
            {subtitle && (
              <Label size="small" tone="muted" numberOfLines={2} confined>
                {subtitle}
              </Label>
            )}
          </View>
          {actions}
        </View>
      </View>
      {children}
    </View>
  );
}

/** A scrolling column that stays readable on a tablet. */
export function ScreenBody(props: ScrollViewProps) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="w-full max-w-column grow gap-3 self-center p-4"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      {...props}
    />
  );
}
