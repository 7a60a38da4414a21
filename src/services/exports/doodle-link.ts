import type { Account } from "@/services/account/account";
import { createDoodleLink } from "@/services/api/generated";
import { keepInReplayAlbum } from "@/services/replay/replay-album";

/** Returns the user's link to the photo. A draft is first kept in the Replay album and uploaded. */
export async function ensureDoodleLink(account: Account, photoId: string): Promise<string> {
  await keepInReplayAlbum(account, photoId);
  await account.sync.waitUntilSynced(photoId);
  return (await createDoodleLink({ client: account.api, path: { photoId } })).data.url;
}
