import { router } from "expo-router";

import { getErrorMessage } from "@/services/api/error-messages";
import { getErrorCode } from "@/services/api/errors";
import type { PhotoSource } from "@/services/api/types";
import { MAX_PHOTO_COUNT } from "@/utils/grid-layout";

import { navigateBack } from "./navigate-back";
import { useAccount } from "./use-account";
import { useAction } from "./use-action";
import type { CellParams } from "./use-cell-params";
import { usePermission } from "./use-permission";
import { useServices } from "./use-services";

interface PhotoSelection {
  sourceUris: string[];
  source: PhotoSource;
  /** The preferred cell of the first photo. */
  cellIndex?: number;
}

export function useAddPhotos(albumId: string) {
  const { sync } = useAccount();
  const { feedback } = useServices();
  const notificationPermission = usePermission("notifications");

  /** One unreadable file does not stop the others. Failures are reported together at the end. */
  async function addPhotos({ sourceUris, source, cellIndex }: PhotoSelection): Promise<void> {
    const errors: unknown[] = [];
    for (const [index, sourceUri] of sourceUris.entries()) {
      await sync
        .addPhoto({ albumId, sourceUri, source, cellIndex: index === 0 ? cellIndex : undefined })
        .catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) {
      const error = errors.find((candidate) => getErrorCode(candidate) === "album_full") ?? errors[0];
      const summary =
        sourceUris.length > 1
          ? `${sourceUris.length - errors.length} of ${sourceUris.length} photos were added.`
          : undefined;
      feedback.showAlert(getErrorMessage(error), summary);
    } else if (notificationPermission.status === "undetermined") {
      // The first photo is what makes a Sunday poster and a cleanup warning possible.
      await notificationPermission.requestAccess();
    }
  }

  return { addPhotos };
}

/** Lets the user choose library photos, closes the current screen or sheet, and adds them. */
export function useChooseFromLibrary({ albumId, cellIndex }: CellParams) {
  const { sync } = useAccount();
  const { photoPicker } = useServices();
  const { addPhotos } = useAddPhotos(albumId);
  const { status } = usePermission("photos");

  return useAction(async () => {
    // The system picker would list the whole library, and limited access promises only the granted photos.
    if (status === "limited") {
      router.replace({ pathname: "/library/[albumId]", params: { albumId, cellIndex } });
      return;
    }
    const freeCellCount = MAX_PHOTO_COUNT - (sync.getAlbum(albumId)?.photoCount ?? 0);
    // A selection limit of 0 would mean no limit.
    const sourceUris = await photoPicker.pickPhotos(Math.max(freeCellCount, 1));
    if (sourceUris.length > 0) {
      router.dismissTo(`/albums/${albumId}`);
      await addPhotos({ sourceUris, source: "library", cellIndex });
    }
  });
}

/** If the album can no longer take the photo, the user is asked to choose another one. */
export function useAddCapturedPhoto({ albumId, cellIndex }: CellParams) {
  const { sync } = useAccount();
  return useAction(async (sourceUri: string) => {
    const photoId = await sync.addCapturedPhoto({ albumId, sourceUri, source: "camera", cellIndex });
    if (sync.findPhoto(photoId)?.kind === "album") {
      navigateBack();
    } else {
      router.replace(`/keep/${photoId}`);
    }
  });
}
