import { router } from "expo-router";

import { getErrorMessage } from "@/services/api/error-messages";
import { AppError } from "@/services/api/errors";
import type { AlbumView } from "@/services/sync/types";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";

import { useServices } from "./use-services";

/** Returns a function that offers Camera and Library, or says why the album takes no photo. */
export function useOpenAddSheet(album: AlbumView): (cellIndex?: number) => void {
  const { feedback } = useServices();
  return (cellIndex) => {
    if (album.isReadOnly) {
      router.push("/premium?feature=editing");
    } else if (album.photoCount >= MAX_PHOTO_COUNT) {
      feedback.showAlert(
        getErrorMessage(new AppError("album_full", `photoCount=${album.photoCount} is the maximum`)),
        "Remove a photo or start another album.",
      );
    } else {
      router.push({ pathname: "/add/[albumId]", params: { albumId: album.id, cellIndex } });
    }
  };
}
