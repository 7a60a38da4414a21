import { useLocalSearchParams } from "expo-router";

import { PastExportsScreen } from "@/components/export/past-exports-screen";

export default function PastExportsRoute() {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  return <PastExportsScreen albumId={albumId} />;
}
