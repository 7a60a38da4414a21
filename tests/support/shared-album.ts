import { createSignedInPhone } from "./phone";
import type { TestServer } from "./server";

/** Mia owns an album with `photoCount` photos, and Jun has joined it. */
export async function createSharedAlbum(server: TestServer, photoCount = 1) {
  const owner = await createSignedInPhone(server);
  const friend = await createSignedInPhone(server, { name: "Jun" });
  const album = await owner.createAlbum({ photoCount });
  await friend.sync.joinAlbum(album.inviteCode);
  return { owner, friend, album, photoIds: album.photos.map(({ id }) => id) };
}
