import { randomUUID } from "node:crypto";

import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { createApiClient } from "@/services/api/client";
import { logout } from "@/services/api/generated";

const server = setUpTestServer();

/** The phone has one draft, whose three files exist nowhere else. */
async function createPhoneWithDraft() {
  const phone = await createSignedInPhone(server);
  await phone.createDraft();
  return phone;
}

/** Cuts the network at `DELETE /me`: after the server has handled it if `isDelivered`, otherwise before. */
async function interruptDeletion({ isDelivered }) {
  const phone = await createPhoneWithDraft();
  phone.network.interceptRequest = async ({ method }, send) => {
    if (method !== "DELETE") {
      return send();
    }
    await (isDelivered && send());
    phone.network.setOnline(false);
    throw new TypeError("fetch failed");
  };
  await expect(phone.session.getState().deleteAccount()).rejects.toMatchObject({ isAxiosError: true });
  phone.network.resetInterceptor();
  return phone;
}

async function revokeRefreshToken(phone) {
  const { refreshToken } = JSON.parse(phone.services.secureStore.items.get("session"));
  await logout({ client: createApiClient({ apiUrl: server.url, network: { fetch } }), body: { refreshToken } });
}

function rejectAccessToken(phone) {
  phone.network.interceptRequest = async ({ path }, send) =>
    path.startsWith("/auth/") ? send() : Response.json({ code: "token_expired", message: "" }, { status: 401 });
}

async function readLocalDataAfterSignOut(phone) {
  await waitUntil(() => expect(phone.services.secureStore.items.size).toBe(0));
  const database = await phone.services.openDatabase(`account-${phone.account.userId}.db`);
  const tables = await database.getAllAsync("SELECT name FROM sqlite_schema", []);
  return { hasTables: tables.length > 0, fileCount: (await phone.listPendingFiles()).length };
}

const ERASED_DATA = { hasTables: false, fileCount: 0 };
const INTACT_DATA = { hasTables: true, fileCount: 3 };

test("deleting the account erases its tables and files", async () => {
  const phone = await createPhoneWithDraft();

  await phone.session.getState().deleteAccount();

  expect(await readLocalDataAfterSignOut(phone)).toEqual(ERASED_DATA);
});

test("deleting the account erases its cached renders", async () => {
  const phone = await createSignedInPhone(server);
  const path = `${phone.account.cacheDirectory}/checkpoints/a.png` as const;
  await phone.services.files.writeFile(path, new Uint8Array(1));

  await phone.session.getState().deleteAccount();

  expect(await phone.services.files.hasFile(path)).toBe(false);
});

test("a deletion whose first response is lost is repeated and succeeds", async () => {
  const phone = await createPhoneWithDraft();
  phone.network.interceptRequest = async ({ method }, send) => {
    const response = await send();
    if (method === "DELETE") {
      phone.network.resetInterceptor();
      throw new TypeError("fetch failed");
    }
    return response;
  };

  await phone.session.getState().deleteAccount();

  expect(await readLocalDataAfterSignOut(phone)).toEqual(ERASED_DATA);
});

test("a deletion without any response erases the data when a later launch reaches the server", async () => {
  const phone = await interruptDeletion({ isDelivered: true });
  await phone.restart();

  phone.network.setOnline(true);

  expect(await readLocalDataAfterSignOut(phone)).toEqual(ERASED_DATA);
});

test("an interrupted erasure is completed by the next launch", async () => {
  const phone = await createPhoneWithDraft();
  jest.spyOn(phone.account.database, "eraseTables").mockRejectedValueOnce(new Error("disk I/O error"));
  await expect(phone.session.getState().deleteAccount()).rejects.toThrow("disk I/O error");

  await phone.restart();

  expect(await readLocalDataAfterSignOut(phone)).toEqual(ERASED_DATA);
});

test.each([
  [true, ERASED_DATA],
  [false, INTACT_DATA],
])("an offline sign-out after a deletion with isDelivered=%s ends with %j", async (isDelivered, expectedData) => {
  const phone = await interruptDeletion({ isDelivered });
  await phone.session.getState().signOut();

  phone.network.setOnline(true);

  expect(await readLocalDataAfterSignOut(phone)).toEqual(expectedData);
});

test("a token that is revoked after a failed deletion leaves the data", async () => {
  const phone = await interruptDeletion({ isDelivered: false });
  await revokeRefreshToken(phone);
  rejectAccessToken(phone);

  phone.network.setOnline(true);

  expect(await readLocalDataAfterSignOut(phone)).toEqual(INTACT_DATA);
});

test("the account's other phone erases its data when it next reaches the server", async () => {
  const phone = await createPhoneWithDraft();
  const deletingPhone = await createSignedInPhone(server, { subject: phone.login.subject });
  await deletingPhone.session.getState().deleteAccount();

  phone.services.lifecycle.enterForeground();

  expect(await readLocalDataAfterSignOut(phone)).toEqual(ERASED_DATA);
});

test("a late response to the deletion leaves the account that has signed in since", async () => {
  const phone = await createSignedInPhone(server);
  await phone.account.refreshUser();
  const releaseRequests = phone.network.holdRequests(/^\/me$/);
  const deletion = phone.session.getState().deleteAccount();
  await waitUntil(() => expect(phone.network.requests.map(({ method }) => method)).toContain("DELETE"));
  await phone.session.getState().signOut();
  phone.login = { subject: randomUUID(), name: "Jun" };
  await phone.session.getState().signIn();
  await phone.createDraft();

  releaseRequests();
  await deletion;

  expect(await phone.listPendingFiles()).toHaveLength(3);
});
