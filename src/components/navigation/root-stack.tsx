import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import { FONT_SOURCES } from "@/components/ui/font-families";
import { useSession } from "@/hooks/use-session";
import { colors } from "@/utils/colors";

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background, card: colors.card },
};

export function RootStack() {
  const { status } = useSession();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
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
