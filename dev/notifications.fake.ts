import type { LocalNotification, Notifications } from "@/services/interfaces/notifications";

export interface FakeNotifications extends Notifications {
  pushToken: string | null;
  scheduled: readonly LocalNotification[];
  /** Simulates a tap on a notification. */
  openNotification(url: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<(url: string) => void>();
  const notifications: FakeNotifications = {
    pushToken: null,
    scheduled: [],
    getPushToken: async () => notifications.pushToken,
    async replaceScheduled(scheduled) {
      notifications.scheduled = scheduled;
    },
    subscribeToOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openNotification: (url) => listeners.forEach((listener) => listener(url)),
  };
  return notifications;
}
