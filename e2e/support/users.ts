import { randomUUID } from "node:crypto";

import type { DevServer } from "@tests/support/dev-server";

import { addPhoto, createAlbum, getAlbum, joinAlbum, signInWithGoogle } from "@/services/api/generated";
import { createClient } from "@/services/api/generated/client";

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

/** Prepares data through the real API. `api` works with every function of the generated client. */
export async function signInUser(
  server: DevServer,
  { name = "Mia", subject = randomUUID() as string, isPremium = false } = {},
) {
  const login = { subject, name };
  const api = createClient({ baseURL: server.url, throwOnError: true });
  const { data: session } = await signInWithGoogle({
    client: api,
    body: await server.callDevRoute("/dev/id-token", login),
  });
  api.instance.defaults.headers.common.Authorization = `Bearer ${session.accessToken}`;
  if (isPremium) {
    await server.callDevRoute("/dev/premium", { subject, days: 30 });
  }

  const user = {
    id: session.user.id,
    accessToken: session.accessToken,
    login,
    api,
    getAlbum: async (albumId: string) => (await getAlbum({ client: api, path: { albumId } })).data,
    joinAlbum: ({ inviteCode }: { inviteCode: string }) => joinAlbum({ client: api, body: { inviteCode } }),
    async addPhoto(albumId: string, sampleIndex = 0) {
      const preview = new Blob([await readSamplePhoto(server, sampleIndex)], { type: "image/jpeg" });
      return (await addPhoto({ client: api, body: { id: randomUUID(), albumId, source: "library", preview } })).data;
    },
    async createAlbum({
      title = "Paris weekend",
      photoCount = 0,
      members = [] as { joinAlbum(album: { inviteCode: string }): Promise<unknown> }[],
    } = {}) {
      const { data: album } = await createAlbum({ client: api, body: { id: randomUUID(), title } });
      for (const member of members) {
        await member.joinAlbum(album);
      }
      for (let index = 0; index < photoCount; index++) {
        await user.addPhoto(album.id, index);
      }
      return user.getAlbum(album.id);
    },
  };
  return user;
}

export async function readSamplePhoto(server: DevServer, sampleIndex: number): Promise<Buffer> {
  const urls = await server.callDevRoute<string[]>("/dev/photos");
  return Buffer.from(await (await fetch(urls[sampleIndex % urls.length]!)).arrayBuffer());
}
