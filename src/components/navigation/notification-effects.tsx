import { useCleanupReminders, useNotificationRouting } from "@/hooks/use-notifications";

/** Its own component, so that album changes re-render this and not the navigator. */
export function NotificationEffects() {
  useNotificationRouting();
  useCleanupReminders();
  return null;
}
