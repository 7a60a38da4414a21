import type { Unsubscribe } from "./network";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  url: string;
  /** Milliseconds since the Unix epoch. */
  deliverAt: number;
}

export interface Notifications {
  /** Null when this build or phone cannot receive push notifications. */
  getPushToken(): Promise<string | null>;
  /** Cancels every scheduled local notification, then schedules `notifications`. */
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Reports the route of each tapped notification, including the one that launched the app. */
  subscribeToOpen(listener: (url: string) => void): Unsubscribe;
}
