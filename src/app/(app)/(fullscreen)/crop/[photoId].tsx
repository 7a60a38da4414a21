import { useLocalSearchParams } from "expo-router";

import { CropScreen } from "@/components/canvas/crop-screen";

export default function CropRoute() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <CropScreen photoId={photoId} />;
}
