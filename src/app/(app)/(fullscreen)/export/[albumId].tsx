import { useLocalSearchParams } from "expo-router";

import { ExportScreen } from "@/components/export/export-screen";

export default function ExportRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  return <ExportScreen albumId={albumId} />;
}
