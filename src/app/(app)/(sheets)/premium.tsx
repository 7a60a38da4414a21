import { useLocalSearchParams } from "expo-router";

import { PremiumSheet } from "@/components/premium/premium-sheet";

export default function PremiumRoute() {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <PremiumSheet feature={feature} />;
}
