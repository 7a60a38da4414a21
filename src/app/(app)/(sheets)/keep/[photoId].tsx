import { useLocalSearchParams } from "expo-router";

import { KeepSheet } from "@/components/replay/keep-sheet";

export default function KeepRoute() {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <KeepSheet photoId={photoId} />;
}
