import * as ExpoNotifications from "expo-notifications";

import { deviceNotifications } from "./notifications";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

test("a build without a project ID has no push token", async () => {
  expect(await deviceNotifications.getPushToken()).toBeNull();
});

test("the notification that launched the app is reported on subscription", () => {
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { url: "/week" } } } },
  });
  const listener = jest.fn();
  deviceNotifications.subscribeToOpen(listener);
  expect(listener.mock.calls).toEqual([["/week"]]);
});

test("a local notification is scheduled for its date with its route", async () => {
  await deviceNotifications.replaceScheduled([
    { id: "a", title: "Keep it?", body: "", url: "/albums/a", deliverAt: 5000 },
  ]);
  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { data: { url: "/albums/a" } }, trigger: { type: "date", date: 5000 } }],
  ]);
});
