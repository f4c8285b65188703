import * as QuickActions from "expo-quick-actions";
import { Linking, Platform } from "react-native";

import { recorderControls } from "@/modules/recorder-controls";
import { i18n } from "@/src/i18n";
import { links } from "@/src/lib/links";

const ACTION_ID = "record";

function openRecorder(): void {
  Linking.openURL(links.recorder).catch(console.warn);
}

/**
 * The app icon's quick action, the Control Center control and the Siri shortcut all end in one
 * link. Call this once navigation is ready: a request that started the app has waited until then.
 */
export function watchEntryPoints(): () => void {
  const onAction = (action: QuickActions.Action | undefined): void => {
    if (action?.id === ACTION_ID) openRecorder();
  };
  const onIntent = (): void => {
    if (recorderControls.takeOpenRequest()) openRecorder();
  };
  const subscriptions = [QuickActions.addListener(onAction)];
  onAction(QuickActions.initial);

  const isIos = Platform.OS === "ios";
  if (isIos) {
    subscriptions.push(recorderControls.addListener("onOpenRequest", onIntent));
    onIntent();
  }
  const icon = isIos ? "symbol:record.circle" : null;
  QuickActions.setItems([{ id: ACTION_ID, title: i18n.t("recorder:recordWorkout"), icon }]).catch(
    console.warn,
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
