import { useLocalSearchParams } from "expo-router";

import { AlbumEditorScreen } from "@/components/album-editor/album-editor-screen";

export default function AlbumEditorRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  return <AlbumEditorScreen albumId={albumId} />;
}
