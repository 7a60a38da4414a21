import { type Href, Redirect } from "expo-router";

import { SignInScreen } from "@/components/sign-in/sign-in-screen";
import { useSession } from "@/hooks/use-session";
import { usePendingLinkStore } from "@/store/pending-link-store";

export default function SignInRoute() {
  const pendingPath = usePendingLinkStore((state) => state.path);
  return useSession().status === "signedIn" ? (
    <Redirect href={(pendingPath ?? "/") as Href} withAnchor />
  ) : (
    <SignInScreen hasPendingLink={pendingPath !== null} />
  );
}
