import { useLocalSearchParams } from "expo-router";

import { SharePhotoSheet } from "@/components/export/share-photo-sheet";

export default function SharePhotoRoute() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <SharePhotoSheet photoId={photoId} />;
}
