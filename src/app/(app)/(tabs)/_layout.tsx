import { useServices } from "@/hooks/use-services";
import type { TabDefinition } from "@/services/interfaces/navigation";

const TABS: readonly TabDefinition[] = [
  { routeName: "index", label: "Albums", icon: "albums" },
  { routeName: "replay", label: "Replay", icon: "replay" },
  { routeName: "week", label: "This week", icon: "week" },
  { routeName: "settings", label: "Settings", icon: "settings" },
];

export default function TabLayout() {
  const { Tabs } = useServices().navigation;
  return <Tabs tabs={TABS} />;
}
