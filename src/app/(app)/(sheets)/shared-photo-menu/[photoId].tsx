import { useLocalSearchParams } from "expo-router";

import { SharedPhotoMenuSheet } from "@/components/albums/shared-photo-menu-sheet";

export default function SharedPhotoMenuRoute() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <SharedPhotoMenuSheet photoId={photoId} />;
}
