import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { AlbumView } from "@/services/sync/types";
import { mergeClassNames } from "@/utils/class-names";
import { getMissingPhotoCount, MAX_PHOTO_COUNT } from "@/utils/grid-layout";

export function GridProgress({ album }: { album: AlbumView }) {
  const { photoCount } = album;
  const missingCount = getMissingPhotoCount(photoCount);
  const filledColor = missingCount === 0 ? "bg-success" : "bg-primary";
  return (
    <>
      <Card accessible aria-live="polite" className="gap-2 px-3.5 py-3">
        <View className="flex-row items-center gap-3">
          <AppText variant="detail" className="flex-1 font-semibold">
            {missingCount === 0 ? "Ready to export" : `${missingCount} more to fill the grid`}
          </AppText>
          <AppText variant="caption" className="text-muted">
            {photoCount}/{MAX_PHOTO_COUNT}
          </AppText>
        </View>
        <View className="flex-row gap-1">
          {Array.from({ length: photoCount + missingCount }, (_, index) => (
            <View
              key={index}
              className={mergeClassNames("h-1.5 flex-1 rounded-full", index < photoCount ? filledColor : "bg-border")}
            />
          ))}
        </View>
      </Card>
      {photoCount > 0 && !album.isReadOnly && (
        <AppText variant="caption" className="text-center text-muted">
          Tap a photo to doodle. Hold it to move or remove it.
        </AppText>
      )}
    </>
  );
}
