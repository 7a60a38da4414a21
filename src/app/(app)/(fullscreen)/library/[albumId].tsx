import { useLocalSearchParams } from "expo-router";

import { LibraryPicker } from "@/components/replay/library-picker";

export default function LibraryRoute() {
  const { albumId, cellIndex } = useLocalSearchParams<{ albumId: string; cellIndex?: string }>();
  return <LibraryPicker albumId={albumId} cellIndex={cellIndex ? Number(cellIndex) : undefined} />;
}
