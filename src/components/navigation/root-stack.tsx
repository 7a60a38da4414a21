import { Caveat_700Bold } from "@expo-google-fonts/caveat/700Bold";
import { Fraunces_700Bold } from "@expo-google-fonts/fraunces/700Bold";
import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import { useSession } from "@/hooks/use-session";
import { colors } from "@/utils/colors";

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background, card: colors.card },
};

export function RootStack() {
  const { status } = useSession();
  const [areFontsLoaded, fontError] = useFonts({ Fraunces: Fraunces_700Bold, Caveat: Caveat_700Bold });
  const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  return (
    isReady && (
      <ThemeProvider value={THEME}>
        <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
      </ThemeProvider>
    )
  );
}
