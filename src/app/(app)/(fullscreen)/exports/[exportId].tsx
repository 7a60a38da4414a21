import { useLocalSearchParams } from "expo-router";

import { PastExportScreen } from "@/components/export/past-export-screen";

export default function PastExportRoute() {
  const { albumId, exportId } = useLocalSearchParams<{ albumId: string; exportId: string }>();
  return <PastExportScreen albumId={albumId} exportId={exportId} />;
}
