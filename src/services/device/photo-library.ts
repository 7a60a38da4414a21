import { MediaLibrary } from "expo-media-library";

import type { PhotoLibrary } from "@/services/interfaces/photo-library";

export const devicePhotoLibrary: PhotoLibrary = {
  selectMorePhotos: () => MediaLibrary.presentPermissionsPicker(["photo"]),
};
