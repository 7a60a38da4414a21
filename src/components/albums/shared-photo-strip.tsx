import { router } from "expo-router";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { SharedPhotoView } from "@/services/sync/types";

import { PhotoTile } from "./photo-tile";

const SCREEN_MARGIN = 16;
/** How much narrower each of several cards is, so that the edge of the next one is visible. */
const SCROLL_HINT_WIDTH = 36;

function SharedPhotoCard({ sharedPhoto: { photo, sharedBy }, width }: { sharedPhoto: SharedPhotoView; width: number }) {
  return (
    <Card className="flex-row items-center pr-1" style={{ width }}>
      <PressableScale
        aria-label={`Photo from ${sharedBy.displayName}`}
        onPress={() => router.push(`/photos/${photo.id}`)}
        className="flex-1 flex-row items-center gap-3 py-2 pl-2"
      >
        <View className="w-14 overflow-hidden rounded-[10px]">
          <PhotoTile photo={photo} />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="label" numberOfLines={1}>
            From {sharedBy.displayName}
          </AppText>
          <AppText variant="caption" numberOfLines={1} className="text-muted">
            Shared with you
          </AppText>
        </View>
      </PressableScale>
      <IconButton
        icon="more"
        label={`Options for the photo from ${sharedBy.displayName}`}
        variant="quiet"
        onPress={() => router.push(`/shared-photo-menu/${photo.id}`)}
      />
    </Card>
  );
}

/** The photos that reached the user through doodle links. */
export function SharedPhotoStrip({ sharedPhotos }: { sharedPhotos: readonly SharedPhotoView[] }) {
  const cardWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN - (sharedPhotos.length > 1 ? SCROLL_HINT_WIDTH : 0);
  return (
    // A ScrollView grows to fill a column, so the View holds it to the height of its cards.
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4 pb-3">
        {sharedPhotos.map((sharedPhoto) => (
          <SharedPhotoCard key={sharedPhoto.photo.id} sharedPhoto={sharedPhoto} width={cardWidth} />
        ))}
      </ScrollView>
    </View>
  );
}
