import {
  Asset,
  AssetField,
  type AssetMetadata,
  MediaLibrary,
  MediaSubtype,
  MediaType,
  Query,
} from "expo-media-library";
import { Platform } from "react-native";

import type { LibraryAsset, PhotoLibrary } from "@/services/interfaces/photo-library";

/** The second field keeps the order stable across pages when the first one has ties. */
const SORT_FIELDS = {
  creationTime: [AssetField.CREATION_TIME, AssetField.MODIFICATION_TIME],
  modificationTime: [AssetField.MODIFICATION_TIME, AssetField.CREATION_TIME],
} as const;

function convertMetadata({ id, creationTime, modificationTime, mediaSubtypes, filename }: AssetMetadata): LibraryAsset {
  // Android has no media subtypes, but its vendors name screenshots "Screenshot_...".
  const isScreenshot = mediaSubtypes?.includes(MediaSubtype.SCREENSHOT) ?? /^screenshot/i.test(filename ?? "");
  return { id, creationTime: creationTime ?? null, modificationTime: modificationTime ?? null, isScreenshot };
}

export const devicePhotoLibrary: PhotoLibrary = {
  async getAssets({ orderBy, offset, limit }) {
    const [primaryField, secondaryField] = SORT_FIELDS[orderBy];
    const assets = await new Query()
      .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
      .orderBy({ key: primaryField, ascending: false })
      .orderBy({ key: secondaryField, ascending: false })
      .offset(offset)
      .limit(limit)
      .exeForMetadata();
    return assets.map(convertMetadata);
  },

  // An ID is a ph:// or content:// URI, which expo-image loads at the size of its view.
  getDisplayUri: (assetId) => assetId,

  async getAvailability(assetId) {
    const asset = new Asset(assetId);
    try {
      // The module has no existence check. This getter rejects on both platforms when the asset cannot be read.
      await asset.getFilename();
    } catch {
      return "missing";
    }
    return Platform.OS === "ios" && (await asset.getIsInCloud()) ? "cloud" : "local";
  },

  // Android's getUri returns a file path, which scoped storage may refuse; the content:// URI is always readable.
  getOriginalUri: async (assetId) => (Platform.OS === "ios" ? new Asset(assetId).getUri() : assetId),

  subscribeToChanges(listener) {
    const subscription = MediaLibrary.addListener(({ deletedAssets }) => listener(deletedAssets ?? []));
    return () => subscription.remove();
  },

  selectMorePhotos: () => MediaLibrary.presentPermissionsPicker(["photo"]),
};
