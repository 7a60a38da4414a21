import type { Account } from "@/services/account/account";
import { createDoodleLink, revokeDoodleLink } from "@/services/api/generated";
import { keepInReplayAlbum } from "@/services/replay/replay-album";

import { useAccount } from "./use-account";
import { useAction, useConfirmedAction } from "./use-action";
import { useServices } from "./use-services";

/** Returns the user's link to the photo. A draft is first kept in the Replay album and uploaded. */
export async function ensureDoodleLink(account: Account, photoId: string): Promise<string> {
  await keepInReplayAlbum(account, photoId);
  await account.sync.waitUntilSynced(photoId);
  return (await createDoodleLink({ client: account.api, path: { photoId } })).data.url;
}

export function useShareDoodleLink(photoId: string) {
  const account = useAccount();
  const { sharing } = useServices();
  return useAction(async () => {
    await sharing.shareText(`Doodle on this photo with me: ${await ensureDoodleLink(account, photoId)}`);
  });
}

/** The album's owner revokes every member's link to the photo, and any other member only their own. */
export function useRevokeDoodleLink(photoId: string, isOwner: boolean) {
  const { api } = useAccount();
  const { feedback } = useServices();
  return useConfirmedAction(
    () => ({
      title: "Turn off the doodle link?",
      message: `Anyone who opened ${isOwner ? "a" : "your"} link to this photo loses access to it. Their doodles stay.`,
      confirmLabel: "Turn off link",
    }),
    async () => {
      await revokeDoodleLink({ client: api, path: { photoId } });
      feedback.showToast({ kind: "success", title: "Link turned off" });
    },
  );
}
