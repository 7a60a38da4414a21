import { SignInRedirect } from "@/components/navigation/sign-in-redirect";
import { SignedInStack } from "@/components/navigation/signed-in-stack";
import { useSession } from "@/hooks/use-session";

export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  return useSession().status === "signedIn" ? <SignedInStack /> : <SignInRedirect />;
}
