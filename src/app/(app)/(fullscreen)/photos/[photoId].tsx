import { useLocalSearchParams } from "expo-router";

import { CanvasScreen } from "@/components/canvas/canvas-screen";

export default function CanvasRoute() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <CanvasScreen photoId={photoId} />;
}
