import { router } from "expo-router";

import { keepAlbum, type Person, removeMember, resetInviteCode } from "@/services/api/generated";
import type { AlbumView, DoodleView, PhotoView } from "@/services/sync/types";
import { offerUndo } from "@/store/undo-store";
import { getAlbumPeople } from "@/utils/album-people";
import { formatNames } from "@/utils/text";

import { navigateBack } from "./navigate-back";
import { useAccount } from "./use-account";
import { useAction, useConfirmedAction } from "./use-action";
import { useServices } from "./use-services";

export function useDeleteAlbum(album: AlbumView) {
  const { sync } = useAccount();
  return useConfirmedAction(
    () => ({
      title: `Delete “${album.title}”?`,
      message: "Its photos, doodles and exports are deleted for everyone. This can't be undone.",
      confirmLabel: "Delete album",
    }),
    () => {
      router.dismissTo("/");
      return sync.deleteAlbum(album.id);
    },
  );
}

export function useLeaveAlbum(album: AlbumView) {
  const { sync, userId } = useAccount();
  const nextOwner = album.ownerId === userId ? album.members.find((member) => member.id !== userId) : undefined;
  return useConfirmedAction(
    () => ({
      title: `Leave “${album.title}”?`,
      message: `Your photos and doodles stay in it. ${nextOwner ? `${nextOwner.displayName} becomes its owner.` : "You need an invite to come back."}`,
      confirmLabel: "Leave album",
    }),
    () => {
      router.dismissTo("/");
      return sync.leaveAlbum(album.id);
    },
  );
}

export function useResetInviteCode(albumId: string) {
  const { api, sync } = useAccount();
  return useConfirmedAction(
    () => ({
      title: "Reset the invite code?",
      message: "The old code, link and QR code stop working. Everyone who has joined stays.",
      confirmLabel: "Reset code",
    }),
    async () => sync.saveAlbum((await resetInviteCode({ client: api, path: { albumId } })).data),
  );
}

export function useRemoveMember(albumId: string) {
  const { api } = useAccount();
  return useConfirmedAction(
    (person: Person) => ({
      title: `Remove ${person.displayName}?`,
      message: "They lose access at once and can't rejoin with the current code. Their photos and doodles stay.",
      confirmLabel: "Remove",
    }),
    // The album's socket delivers the new member list.
    (person) => removeMember({ client: api, path: { albumId, userId: person.id } }),
  );
}

export function useKeepAlbum(albumId: string) {
  const { api, sync } = useAccount();
  const { feedback } = useServices();
  return useAction(async () => {
    const { data: album } = await keepAlbum({ client: api, path: { albumId } });
    navigateBack();
    await sync.saveAlbum(album);
    feedback.showToast({ kind: "success", title: "Kept for 45 more days" });
  });
}

export function useRemovePhoto(album: AlbumView, photo: PhotoView, items: readonly DoodleView[]) {
  const { sync, userId } = useAccount();
  const restorePhoto = useAction(() => sync.restorePhoto(album.id, photo));
  const authorIds = new Set(items.map((item) => item.authorId));
  const authorNames = getAlbumPeople(album)
    .filter((person) => authorIds.has(person.id))
    .map((person) => (person.id === userId ? "you" : person.displayName));

  return useConfirmedAction(
    () => ({
      title: "Remove this photo?",
      message:
        authorNames.length > 0
          ? `The doodles by ${formatNames(authorNames)} go with it.`
          : "It leaves the album for everyone.",
      confirmLabel: "Remove photo",
    }),
    async () => {
      navigateBack();
      await sync.removePhoto(photo.id);
      offerUndo({ message: "Photo removed", onUndo: () => restorePhoto.mutate() });
    },
  );
}
