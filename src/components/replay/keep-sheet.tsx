import { NoticeSheet } from "@/components/ui/notice-sheet";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { usePhoto } from "@/hooks/use-photo";
import { useServices } from "@/hooks/use-services";

import { AlbumChooser } from "./album-chooser";

/** Puts a draft, or a photo that the server refused, into an album with its doodles. */
export function KeepSheet({ photoId }: { photoId: string }) {
  const { sync } = useAccount();
  const { feedback } = useServices();
  const { status, kind } = usePhoto(photoId);
  const keepPhoto = useAction(async (resolveAlbumId: () => Promise<string>) => {
    const albumId = await resolveAlbumId();
    await sync.moveToAlbum(photoId, albumId);
    feedback.showToast({ kind: "success", title: "Photo kept", message: sync.getAlbum(albumId)?.title });
    navigateBack();
  });
  const isBusy = keepPhoto.isPending || keepPhoto.isSuccess;

  if (!isBusy && (status === "unavailable" || (status === "ready" && kind !== "draft"))) {
    const title = status === "ready" ? "This photo is already in an album" : "This photo isn't available";
    return <NoticeSheet title={title} />;
  }
  return (
    <AlbumChooser
      title="Keep this photo"
      subtitle="Your doodles go with it."
      isBusy={isBusy || status === "loading"}
      onChoose={keepPhoto.mutate}
    />
  );
}
