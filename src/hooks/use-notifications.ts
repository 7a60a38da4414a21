import { useQuery } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import { useEffect } from "react";

import { registerPushToken } from "@/services/api/generated";
import { runInBackground } from "@/services/background-task";
import type { LocalNotification } from "@/services/interfaces/notifications";
import { getCleanupReminders } from "@/utils/cleanup-reminders";

import { useAccount, useCurrentUser } from "./use-account";
import { useAlbums } from "./use-albums";
import { usePermission } from "./use-permission";
import { useServices } from "./use-services";

/** Registers this phone at each launch and sign-in, if notifications are allowed. Null while no token is registered. */
function usePushToken(): string | null {
  const { api } = useAccount();
  const { notifications } = useServices();
  const { data } = useQuery({
    queryKey: ["pushToken"],
    enabled: usePermission("notifications").status === "granted",
    staleTime: Infinity,
    async queryFn() {
      const token = await notifications.getPushToken();
      if (token) {
        await registerPushToken({ client: api, body: { token } });
      }
      return token;
    },
  });
  return data ?? null;
}

/** Opens the route of a tapped notification. */
export function useNotificationRouting(): void {
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToOpen((url) => {
        // Only routes inside the app: `navigate` would pass any other URL to the browser.
        if (/^\/\w/.test(url)) {
          // iOS would present the route as a modal above an open sheet.
          if (router.canDismiss()) {
            router.dismissAll();
          }
          router.navigate(url as Href);
        }
      }),
    [notifications],
  );
}

/** Without a registered push token, the phone schedules the cleanup warnings itself. */
export function useCleanupReminders(): void {
  const { notifications, getCurrentTime } = useServices();
  const { albums } = useAlbums();
  const { areNotificationsEnabled } = useCurrentUser();
  const hasPushToken = usePushToken() !== null;
  const isAllowed = usePermission("notifications").status === "granted";

  // Serialized, so that an album change that moves no reminder schedules nothing.
  const serializedReminders = JSON.stringify(
    isAllowed && areNotificationsEnabled && !hasPushToken ? getCleanupReminders(albums, getCurrentTime()) : [],
  );

  useEffect(() => {
    runInBackground(notifications.replaceScheduled(JSON.parse(serializedReminders) as LocalNotification[]));
  }, [notifications, serializedReminders]);
}

/** Reminders name albums, so none may be delivered after sign-out. */
export function useClearReminders(): void {
  const { notifications } = useServices();
  useEffect(() => runInBackground(notifications.replaceScheduled([])), [notifications]);
}
