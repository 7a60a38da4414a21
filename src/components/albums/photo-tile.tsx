import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useCellImageUri } from "@/hooks/use-cell-image-uri";
import { useImageUri } from "@/hooks/use-image-uri";
import type { DoodleView, PhotoView } from "@/services/sync/types";
import { getCropRect } from "@/utils/grid-layout";

interface PhotoTileProps {
  photo: PhotoView;
  /** Null where the doodles are not loaded. The tile then shows the last render cached on this phone. */
  items?: readonly DoodleView[] | null;
  isLarge?: boolean;
}

/** A photo's square crop with its doodles, as wide as its parent. */
export function PhotoTile({ photo, items = null, isLarge }: PhotoTileProps) {
  const thumbnailUri = useImageUri(photo.thumbnail);
  const renderUri = useCellImageUri(photo, items, { isLarge });
  const crop = getCropRect(photo);
  const formatPercentage = (length: number) => `${(length / crop.width) * 100}%` as const;

  return (
    <View aria-hidden className="pointer-events-none aspect-square w-full overflow-hidden bg-raised">
      <Image
        source={thumbnailUri}
        recyclingKey={photo.id}
        cachePolicy="memory"
        style={{
          position: "absolute",
          left: formatPercentage(-crop.x),
          top: formatPercentage(-crop.y),
          width: formatPercentage(photo.width),
          height: formatPercentage(photo.height),
        }}
      />
      {renderUri && (
        <Image source={renderUri} recyclingKey={photo.id} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
