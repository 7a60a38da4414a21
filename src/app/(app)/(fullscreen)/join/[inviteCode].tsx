import { useLocalSearchParams } from "expo-router";

import { LinkScreen } from "@/components/invite/link-screen";

export default function InviteLinkRoute() {
  const { inviteCode } = useLocalSearchParams<{ inviteCode: string }>();
  return <LinkScreen link={inviteCode} />;
}
