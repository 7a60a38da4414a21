import { revokeDoodleLink } from "@/services/api/generated";
import { ensureDoodleLink } from "@/services/exports/doodle-link";

import { useAccount } from "./use-account";
import { useAction, useConfirmedAction } from "./use-action";
import { useServices } from "./use-services";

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
