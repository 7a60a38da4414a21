import type { Account } from "@/services/account/account";
import { findReplayAlbum, getNextReplayTitle } from "@/utils/replay-album";

type AlbumAccount = Pick<Account, "sync" | "userId">;

/** Returns the ID of the user's private Replay album. Starts the next one when none can take a photo. */
export async function ensureReplayAlbum({ sync, userId }: AlbumAccount): Promise<string> {
  const albums = sync.getAlbums();
  return findReplayAlbum(albums, userId)?.id ?? sync.createAlbum(getNextReplayTitle(albums, userId));
}

/** Moves a draft with its doodles into the Replay album and returns the album's ID. Idempotent for a kept photo. */
export async function keepInReplayAlbum(account: AlbumAccount, photoId: string): Promise<string> {
  const context = account.sync.findPhoto(photoId);
  if (context?.kind === "album" && context.album) {
    return context.album.id;
  }
  const albumId = await ensureReplayAlbum(account);
  await account.sync.moveToAlbum(photoId, albumId);
  return albumId;
}

/** Resolves the album only after the photo has been converted, so that an unreadable photo creates no album. */
export async function importPhoto(
  { sync }: AlbumAccount,
  sourceUri: string,
  resolveAlbumId: () => Promise<string>,
): Promise<string> {
  const photo = await sync.convertPhoto({ sourceUri, source: "replay" });
  await sync.addConvertedPhoto(photo, await resolveAlbumId());
  return photo.photoId;
}
