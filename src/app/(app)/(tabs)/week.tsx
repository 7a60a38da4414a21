import { useLocalSearchParams } from "expo-router";

import { WeekScreen } from "@/components/poster/week-screen";

export default function WeekRoute() {
  const { posterId } = useLocalSearchParams<{ posterId?: string }>();
  return <WeekScreen posterId={posterId} />;
}
