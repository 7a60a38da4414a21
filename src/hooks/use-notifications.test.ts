import { createFakePermissions } from "@dev/permissions.fake";
import { createSignedInPhone } from "@tests/support/phone";
import { renderAccountHook } from "@tests/support/render";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { useCleanupReminders } from "./use-notifications";

const server = setUpTestServer();

const countRegistrations = (phone) => phone.network.requests.filter(({ path }) => path === "/me/push-tokens").length;

async function createPhoneWithPushToken() {
  const phone = await createSignedInPhone(server, { permissions: createFakePermissions({ notifications: "granted" }) });
  phone.services.notifications.pushToken = "ExponentPushToken[phone]";
  return phone;
}

test("each launch registers the push token", async () => {
  const phone = await createPhoneWithPushToken();
  const { unmount } = await renderAccountHook(phone, useCleanupReminders);
  await waitUntil(() => expect(countRegistrations(phone)).toBe(1));
  await unmount();

  await phone.restart();
  await renderAccountHook(phone, useCleanupReminders);

  await waitUntil(() => expect(countRegistrations(phone)).toBe(2));
});

test("a phone that starts offline schedules local warnings until it has registered its push token", async () => {
  const phone = await createPhoneWithPushToken();
  await phone.createAlbum();
  phone.network.setOnline(false);
  await renderAccountHook(phone, useCleanupReminders);
  await waitUntil(() => expect(countRegistrations(phone)).toBe(1));
  await waitUntil(() => expect(phone.services.notifications.scheduled).toHaveLength(1));

  phone.network.setOnline(true);

  await waitUntil(() => expect(phone.services.notifications.scheduled).toEqual([]));
});
