import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { grantOf } from "@/src/features/permissions/domain/access";
import { i18n } from "@/src/i18n";

import type { Notifier } from "./notifier-type";

const CHANNEL_ID = "receipts";

// With the app open the receipt is printing already, so the notification only joins the list.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows no prompt until the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notifications:channel"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  readAccess: async () => grantOf(await Notifications.getPermissionsAsync()),

  async requestAccess() {
    await openChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true } });
  },

  async post({ workoutId, title, body }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      // A second notification for the same workout replaces the first.
      identifier: workoutId,
      content: { title, body, data: { workoutId } },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    });
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,

  watchTaps(onTap) {
    function take(response: Notifications.NotificationResponse | null): void {
      const workoutId = response?.notification.request.content.data?.workoutId;
      if (typeof workoutId !== "string") return;
      Notifications.clearLastNotificationResponse();
      onTap(workoutId);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(take);
    take(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
