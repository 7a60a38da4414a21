import { useLocalSearchParams } from "expo-router";

import { ImportSheet } from "@/components/replay/import-sheet";

export default function ImportPhotoRoute() {
  const { assetId } = useLocalSearchParams<{ assetId: string }>();
  return <ImportSheet assetId={assetId} />;
}
