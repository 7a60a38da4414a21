import { useLocalSearchParams } from "expo-router";

import { LinkScreen } from "@/components/invite/link-screen";

export default function DoodleLinkRoute() {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <LinkScreen link={`/d/${token}`} />;
}
