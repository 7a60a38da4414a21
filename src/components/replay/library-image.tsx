import { Image, type ImageContentFit } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { useServices } from "@/hooks/use-services";

/** Fills its parent with a camera-roll photo, decoded at the parent's size and never copied to the app's disk cache. */
export function LibraryImage({ assetId, contentFit = "cover" }: { assetId: string; contentFit?: ImageContentFit }) {
  const { photoLibrary } = useServices();
  // Holds an ID and not a flag because lists recycle this component.
  const [failedAssetId, setFailedAssetId] = useState<string | null>(null);
  if (failedAssetId === assetId) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="photosOff" size={28} color="muted" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: photoLibrary.getDisplayUri(assetId) }}
      recyclingKey={assetId}
      contentFit={contentFit}
      cachePolicy="memory"
      transition={120}
      onError={() => setFailedAssetId(assetId)}
      style={StyleSheet.absoluteFill}
    />
  );
}
