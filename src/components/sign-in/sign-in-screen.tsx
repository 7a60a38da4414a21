import signInArtwork from "@assets/images/sign-in.png";
import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Screen } from "@/components/ui/screen";
import { useClearReminders } from "@/hooks/use-notifications";
import { useSession } from "@/hooks/use-session";
import { getErrorMessage } from "@/services/api/error-messages";

import { GoogleButton } from "./google-button";

export function SignInScreen({ hasPendingLink }: { hasPendingLink: boolean }) {
  const { signIn } = useSession();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useClearReminders();

  async function handleSignIn() {
    setIsSigningIn(true);
    setErrorMessage(null);
    await signIn().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
    setIsSigningIn(false);
  }

  return (
    <Screen className="gap-4">
      <View className="flex-1 justify-center gap-2">
        <Image source={signInArtwork} contentFit="contain" style={{ flexShrink: 1, height: 400 }} />
        <AppText role="heading" allowFontScaling={false} className="text-center font-display text-[46px]">
          Gridoodle
        </AppText>
        <AppText maxFontSizeMultiplier={1.4} className="px-2 text-center text-secondary">
          {"Fill one grid with your friends,\nthen draw all over it."}
        </AppText>
      </View>
      <View className="gap-3 px-4">
        {errorMessage ? (
          <Banner icon="error" color="destructive" message={errorMessage} />
        ) : (
          hasPendingLink && <Banner icon="link" color="info" message="Sign in to open your friend's link." />
        )}
        <GoogleButton isLoading={isSigningIn} onPress={() => void handleSignIn()} />
        <AppText variant="caption" maxFontSizeMultiplier={1.4} className="text-center text-muted">
          Only the photos you add leave your phone.
        </AppText>
      </View>
    </Screen>
  );
}
