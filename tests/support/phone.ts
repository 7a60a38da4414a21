import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

import type { Account } from "@/services/account/account";
import { createSessionStore, type SessionStore } from "@/services/account/session-store";
import { getAlbumDoodles } from "@/services/api/generated";
import type { FileEntry } from "@/services/interfaces/files";
import { getAlbumScope } from "@/services/sync/scope";
import type { SyncClient } from "@/services/sync/sync-client";
import type { AlbumView, DoodleView } from "@/services/sync/types";

import { createStrokeData } from "./doodle-data";
import { createPhotoUri } from "./images";
import type { TestServer } from "./server";
import { createTestServices, type TestServices } from "./services";
import { waitUntil } from "./wait-until";

interface PhoneOptions extends Partial<TestServices> {
  name?: string;
  /** The Google subject. The default is a new user. */
  subject?: string;
  isPremium?: boolean;
}

export const FREE_STROKE = createStrokeData([[100, 100]], "#FFFFFF");

const phones = new Set<TestPhone>();

afterEach(() => {
  phones.forEach((phone) => phone.quit());
  phones.clear();
});

/** The app's real data layer on test services, without screens. It quits after each test. */
export class TestPhone {
  session: SessionStore;
  readonly services: TestServices;

  constructor(
    server: TestServer,
    public login: { subject: string; name: string },
    overrides: Partial<TestServices> = {},
  ) {
    this.services = createTestServices({
      apiUrl: server.url,
      identity: { requestIdToken: () => server.callDevRoute("/dev/id-token", this.login) },
      ...overrides,
    });
    this.session = createSessionStore(this.services);
    phones.add(this);
  }

  get account(): Account {
    return this.session.getState().account!;
  }

  get sync(): SyncClient {
    return this.account.sync;
  }

  get network(): TestServices["network"] {
    return this.services.network;
  }

  /** Kills the app. Its databases, files and credentials stay. */
  quit(): void {
    this.session.getState().close();
    this.services.databases.killConnections();
  }

  async restart(): Promise<void> {
    this.quit();
    this.session = createSessionStore(this.services);
    await this.session.getState().restoreSession();
  }

  waitUntilDrained(): Promise<void> {
    return waitUntil(() => assert.equal(this.sync.getStatus().pendingCount, 0));
  }

  /** Resolves once the album and its photos are on the server. */
  async createAlbum({ title = "Lisbon", photoCount = 0 } = {}): Promise<AlbumView> {
    const albumId = await this.sync.createAlbum(title);
    for (let index = 0; index < photoCount; index++) {
      await this.addPhoto(albumId);
    }
    await this.waitUntilDrained();
    return this.sync.getAlbum(albumId)!;
  }

  addPhoto(albumId: string, options?: Parameters<typeof createPhotoUri>[0]): Promise<string> {
    return this.sync.addPhoto({ albumId, sourceUri: createPhotoUri(options), source: "library" });
  }

  async createDraft(): Promise<string> {
    const photo = await this.sync.convertPhoto({ sourceUri: createPhotoUri(), source: "card" });
    await this.sync.addConvertedPhoto(photo, null);
    return photo.photoId;
  }

  /** Adds a stroke that a free user may draw, and resolves with its ID. */
  async drawStroke(photoId: string): Promise<string> {
    const itemId = randomUUID();
    await this.sync.addDoodle({ photoId, itemId, data: FREE_STROKE });
    return itemId;
  }

  getItems(photoId: string): readonly DoodleView[] {
    return this.sync.getPhotoItems(this.sync.findPhoto(photoId)?.scope ?? null, photoId);
  }

  getItemIds(photoId: string): string[] {
    return this.getItems(photoId).map(({ id }) => id);
  }

  listPendingFiles(): Promise<FileEntry[]> {
    return this.services.files.listFiles(`${this.account.fileDirectory}/pending`);
  }

  async fetchServerItemIds(albumId: string): Promise<string[]> {
    const { data } = await getAlbumDoodles({ client: this.account.api, path: { albumId } });
    return data.items.toSorted((first, second) => first.z - second.z).map(({ id }) => id);
  }

  /** Opens the album's socket, as its screen does, and resolves once it has caught up. */
  async openAlbum(albumId: string): Promise<() => void> {
    const scope = getAlbumScope(albumId);
    const closeAlbum = this.sync.openScope(scope);
    await waitUntil(() => assert.equal(this.sync.getState().connectionStatuses.get(scope), "live"));
    return closeAlbum;
  }
}

export function createSignedOutPhone(server: TestServer, options: PhoneOptions = {}): TestPhone {
  const { name = "Mia", subject = randomUUID(), isPremium: _isPremium, ...overrides } = options;
  return new TestPhone(server, { subject, name }, overrides);
}

export async function createSignedInPhone(server: TestServer, options: PhoneOptions = {}): Promise<TestPhone> {
  const phone = createSignedOutPhone(server, options);
  await phone.session.getState().signIn();
  if (options.isPremium) {
    await server.callDevRoute("/dev/premium", { subject: phone.login.subject, days: 30 });
    await phone.account.refreshUser();
  }
  return phone;
}
