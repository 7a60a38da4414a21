import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect } from "react";

import { ErrorState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  // An error during launch would otherwise stay hidden behind the splash screen.
  useEffect(() => void hideAsync(), []);
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your photos and doodles are safe."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
