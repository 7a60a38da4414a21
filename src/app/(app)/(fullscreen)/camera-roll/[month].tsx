import { useLocalSearchParams } from "expo-router";

import { PhotoViewer } from "@/components/replay/photo-viewer";

export default function CameraRollRoute() {
  const { month, index } = useLocalSearchParams<{ month: string; index?: string }>();
  return <PhotoViewer month={month} initialIndex={Math.max(Number(index) || 0, 0)} />;
}
