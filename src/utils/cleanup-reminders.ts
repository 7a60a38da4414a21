import dayjs from "dayjs";

import type { Album } from "@/services/api/types";
import type { LocalNotification } from "@/services/interfaces/notifications";

// iOS keeps only 64 pending local notifications.
const MAX_REMINDER_COUNT = 64;

type ReminderAlbum = Pick<Album, "id" | "title" | "warningDueAt" | "expiresAt">;

/** The cleanup warnings of a phone that cannot receive push notifications, earliest first. */
export function getCleanupReminders(albums: readonly ReminderAlbum[], now: number): LocalNotification[] {
  return albums
    .flatMap(getAlbumReminder)
    .filter((reminder) => reminder.deliverAt > now)
    .sort((first, second) => first.deliverAt - second.deliverAt)
    .slice(0, MAX_REMINDER_COUNT);
}

function getAlbumReminder({ id, title, warningDueAt, expiresAt }: ReminderAlbum): LocalNotification[] {
  const deliverAt = expiresAt ? dayjs(expiresAt).subtract(1, "day") : warningDueAt && dayjs(warningDueAt);
  if (!deliverAt) {
    return [];
  }
  // "May", because a friend's edit cancels the cleanup without this phone knowing.
  const body = `Its full-size photos may be removed ${expiresAt ? "tomorrow" : "in 7 days"}. Open it to keep them.`;
  return [{ id, title: `Keep “${title}”?`, body, url: `/albums/${id}`, deliverAt: deliverAt.valueOf() }];
}
