import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { SharedPhotoView } from "@/services/sync/types";

import { PhotoTile } from "./photo-tile";

/** The photos that reached the user through doodle links. */
export function SharedPhotoStrip({ sharedPhotos }: { sharedPhotos: readonly SharedPhotoView[] }) {
  return (
    <View className="gap-2 pb-4">
      <AppText variant="overline" role="heading" className="px-5">
        Shared with you
      </AppText>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-3 px-4">
        {sharedPhotos.map(({ photo, sharedBy }) => (
          <View key={photo.id} className="flex-row items-center overflow-hidden rounded-2xl bg-card">
            <PressableScale
              aria-label={`Photo from ${sharedBy.displayName}`}
              onPress={() => router.push(`/photos/${photo.id}`)}
              className="flex-row items-center gap-2"
            >
              <View className="mr-1 w-18">
                <PhotoTile photo={photo} />
              </View>
              <Avatar person={sharedBy} size={22} />
              <AppText variant="detail" numberOfLines={1} className="max-w-28 font-semibold">
                {sharedBy.displayName}
              </AppText>
            </PressableScale>
            <IconButton
              icon="more"
              label={`Options for the photo from ${sharedBy.displayName}`}
              onPress={() => router.push(`/shared-photo-menu/${photo.id}`)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
