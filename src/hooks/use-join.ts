import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { findDoodleLinkToken } from "@/utils/links";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

/** Takes a scanned, typed or pasted invite or doodle link, and replaces the current screen with what it opens. */
export function useJoin() {
  const { sync } = useAccount();
  const { feedback } = useServices();

  return useMutation({
    async mutationFn(text: string) {
      const token = findDoodleLinkToken(text);
      if (token) {
        const { photoId } = await sync.acceptLink(token);
        router.replace(`/photos/${photoId}`);
        return;
      }
      const result = await sync.joinAlbum(text.trim());
      if (result.status === "joined") {
        feedback.playHaptic("success");
        router.replace(`/albums/${result.albumId}`);
      } else {
        router.dismissTo("/");
        feedback.showAlert("Invite saved", "You'll join the album as soon as you're back online.");
      }
    },
  });
}
