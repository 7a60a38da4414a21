import emptyAlbumsArtwork from "@assets/images/empty-albums.png";
import { Image } from "expo-image";
import { router } from "expo-router";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

export function AlbumsEmptyState() {
  const artworkSize = Math.min(160, useWindowDimensions().height * 0.16);
  return (
    <EmptyState
      title="No albums yet — create one or scan a friend's code."
      illustration={<Image source={emptyAlbumsArtwork} style={{ width: artworkSize, height: artworkSize }} />}
    >
      <Button label="New album" icon="add" onPress={() => router.push("/new-album")} />
      <Button label="Scan a code" icon="scan" variant="secondary" onPress={() => router.push("/join")} />
    </EmptyState>
  );
}
