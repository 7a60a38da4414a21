import Constants from "expo-constants";
import * as ExpoNotifications from "expo-notifications";

import type { Notifications } from "@/services/interfaces/notifications";

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const deviceNotifications: Notifications = {
  async getPushToken() {
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
    return projectId ? (await ExpoNotifications.getExpoPushTokenAsync({ projectId })).data : null;
  },
  async replaceScheduled(notifications) {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, url, deliverAt } of notifications) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url } },
        trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: deliverAt, channelId: "default" },
      });
    }
  },
  subscribeToOpen(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url === "string") {
        ExpoNotifications.clearLastNotificationResponse();
        listener(url);
      }
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
