import { router } from "expo-router";

import { getErrorMessage } from "@/services/api/error-messages";
import type { AlbumView } from "@/services/sync/types";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";

import { openPremium } from "./open-premium";
import { useServices } from "./use-services";

/** Returns a function that offers Camera and Library, or says why the album takes no photo. */
export function useOpenAddSheet(album: AlbumView): (cellIndex?: number) => void {
  const { feedback } = useServices();
  return (cellIndex) => {
    if (album.isReadOnly) {
      openPremium("editing");
    } else if (album.photoCount >= MAX_PHOTO_COUNT) {
      feedback.showAlert(getErrorMessage({ code: "album_full" }), "Remove a photo or start another album.");
    } else {
      router.push({ pathname: "/add/[albumId]", params: { albumId: album.id, cellIndex } });
    }
  };
}
