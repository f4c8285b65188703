import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackButton } from "@/src/lib/use-back-button";

import { IconButton } from "./icon-button";
import { Label } from "./label";

type Props = {
  title: string;
  onClose: () => void;
  /** Leaves the page undimmed, for choices that show there at once. */
  previews?: boolean;
  children: ReactNode;
};

/** Open for as long as it is mounted. It is drawn at the app's root, so its children see no screen's context. */
export function Sheet({ title, onClose, previews = false, children }: Props) {
  const { t } = useTranslation();
  const { bottom, top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);
  useEffect(() => sheet.current?.present(), []);
  useBackButton(onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      // Unmounting dismisses it too, and saying so would close whichever sheet took its place.
      onDismiss={() => sheet.current && onClose()}
      topInset={top}
      maxDynamicContentSize={height * 0.85}
      backdropComponent={previews ? ClearBackdrop : DimBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      keyboardBlurBehavior="restore"
      // Left accessible, the sheet would read as one slider and hide its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-column self-center px-4"
          style={{ paddingBottom: bottom + 16 }}
        >
          <View className="-mr-2 flex-row items-center">
            <Label role="heading" size="heading" className="flex-1">
              {title}
            </Label>
            <IconButton label={t("close")} icon="close" onPress={() => sheet.current?.dismiss()} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function DimBackdrop(props: BottomSheetBackdropProps & { opacity?: number }) {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={useTranslation().t("dismiss")}
      {...props}
    />
  );
}

function ClearBackdrop(props: BottomSheetBackdropProps) {
  return <DimBackdrop {...props} opacity={0.05} />;
}

function Background() {
  return (
    <View className="absolute inset-0 rounded-t-3xl border border-b-0 border-border bg-page" />
  );
}

function Handle() {
  return <View className="mb-1 mt-2.5 h-1 w-9 self-center rounded-full bg-raised" />;
}
