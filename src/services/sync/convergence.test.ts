import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { createTextData } from "@tests/support/doodle-data";
import { createSignedInPhone } from "@tests/support/phone";
import { setUpTestServer } from "@tests/support/server";
import { waitUntil } from "@tests/support/wait-until";

import { getAlbum, getAlbumDoodles } from "@/services/api/generated";
import { getSeededIndex } from "@/utils/seeded-fraction";

import { getAlbumScope } from "./scope";

const SEED_COUNT = Number(process.env.CONVERGENCE_SEED_COUNT ?? 3);
const CLIENT_COUNT = 4;
const STEP_COUNT = 100;
const MAX_DELAY_MS = 20;

const server = setUpTestServer();

beforeEach(() => jest.spyOn(console, "warn"));
afterEach(() => jest.restoreAllMocks());

const pickValue = (values, choice) => values[choice % values.length];

/** Each action records in `expected` what its user was told is saved. */
const ACTIONS = {
  async addDoodle({ phone, albumId, expected, choice, text }) {
    const photoId = pickValue(phone.sync.getAlbum(albumId).photos, choice).id;
    const item = { id: randomUUID(), photoId, authorId: phone.account.userId, data: createFreeText(text) };
    await phone.sync.addDoodle({ photoId, itemId: item.id, data: item.data });
    expected.items.set(item.id, item);
  },
  async updateDoodle({ phone, expected, choice, text }) {
    const item = pickOwnItem(phone, expected, choice);
    if (item) {
      item.data = createFreeText(text);
      await phone.sync.updateDoodle({ photoId: item.photoId, itemId: item.id, data: item.data });
    }
  },
  async deleteDoodle({ phone, expected, choice }) {
    const item = pickOwnItem(phone, expected, choice);
    if (item) {
      await phone.sync.deleteDoodle({ photoId: item.photoId, itemId: item.id });
      expected.items.delete(item.id);
    }
  },
  async addPhoto({ phone, albumId, expected }) {
    if (expected.photoIds.length < 4) {
      expected.photoIds.push(await phone.addPhoto(albumId));
    }
  },
  disconnect: ({ phone }) => phone.network.setOnline(false),
  reconnect: ({ phone }) => reconnectPhone(phone),
  loseAcknowledgements({ phone }) {
    phone.network.shouldDropMessages = () => true;
    phone.network.interceptRequest = (_request, send) => send().then(() => Promise.reject(new TypeError("Lost")));
  },
  async restart({ phone, albumId, choice }) {
    await phone.restart();
    if (choice % 2 === 0) {
      phone.sync.openScope(getAlbumScope(albumId));
    }
  },
};

const ACTION_WEIGHTS = {
  addDoodle: 14,
  updateDoodle: 6,
  deleteDoodle: 4,
  addPhoto: 1,
  disconnect: 1,
  reconnect: 5,
  loseAcknowledgements: 2,
  restart: 2,
};

const WEIGHTED_ACTIONS = Object.entries(ACTION_WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(ACTIONS[name]));

function createFreeText(text) {
  return createTextData(text, { color: "#FFFFFF" });
}

function pickOwnItem(phone, expected, choice) {
  const ownItems = [...expected.items.values()].filter(({ authorId }) => authorId === phone.account.userId);
  return pickValue(ownItems, choice);
}

function reconnectPhone({ network }) {
  network.setOnline(false);
  network.shouldDropMessages = () => false;
  network.resetInterceptor();
  network.setOnline(true);
}

function getLocalItems(phone, albumId) {
  return [...phone.sync.getAlbumItems(albumId).values()].flat().sort((a, b) => a.z - b.z);
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  "four clients converge on the database with nothing lost or duplicated (seed %i)",
  async (seed) => {
    const phones = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createSignedInPhone(server)));
    const { id: albumId, inviteCode, photos } = await phones[0].createAlbum({ photoCount: 1 });
    await Promise.all(phones.map(({ sync }) => sync.joinAlbum(inviteCode)));
    await Promise.all(phones.map((phone) => phone.openAlbum(albumId)));
    const expected = { items: new Map(), photoIds: [photos[0].id] };

    for (let step = 0; step < STEP_COUNT; step++) {
      const getChoice = (name) => getSeededIndex(`${seed}/${step}/${name}`, 1_000_000);
      const phone = pickValue(phones, getChoice("phone"));
      const action = pickValue(WEIGHTED_ACTIONS, getChoice("action"));
      await action({ phone, albumId, expected, choice: getChoice("target"), text: `Step ${step}` });
      await setTimeout(getChoice("delay") % MAX_DELAY_MS);
    }
    for (const phone of phones) {
      reconnectPhone(phone);
      phone.sync.openScope(getAlbumScope(albumId));
    }
    await Promise.all(phones.map((phone) => phone.waitUntilDrained()));

    const request = { client: phones[0].account.api, path: { albumId } };
    const items = (await getAlbumDoodles(request)).data.items.toSorted((first, second) => first.z - second.z);
    const album = (await getAlbum(request)).data;
    expect(new Map(items.map(({ z: _z, ...item }) => [item.id, item]))).toEqual(expected.items);
    expect(new Set(album.photos.map(({ id }) => id))).toEqual(new Set(expected.photoIds));
    expect(album.photos.reduce((sum, { doodleCount }) => sum + doodleCount, 0)).toBe(expected.items.size);
    for (const phone of phones) {
      await waitUntil(() => expect(getLocalItems(phone, albumId)).toEqual(items));
      expect(phone.sync.getState().outbox).toEqual([]);

      // What SQLite holds must equal what was in memory.
      phone.network.setOnline(false);
      await phone.restart();
      phone.sync.openScope(getAlbumScope(albumId));
      await waitUntil(() => expect(getLocalItems(phone, albumId)).toEqual(items));
    }
    expect(console.warn).not.toHaveBeenCalled();
  },
);
