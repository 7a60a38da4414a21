import { type NativeStackNavigationOptions, Stack, useSegments } from "expo-router";
import { useEffect } from "react";

import { UndoBanner } from "@/components/ui/undo-banner";
import { useServices } from "@/hooks/use-services";
import { setPendingLink } from "@/store/pending-link-store";

import { NotificationEffects } from "./notification-effects";

// Without a back swipe, which would compete with drawing from the screen's edge.
const FULLSCREEN_OPTIONS: NativeStackNavigationOptions = { animation: "fade_from_bottom", gestureEnabled: false };

/** A route's group decides how it is presented. */
export function SignedInStack() {
  const { sheetOptions } = useServices().navigation;
  const optionsByGroup: Record<string, NativeStackNavigationOptions> = {
    "(sheets)": sheetOptions,
    "(fullscreen)": FULLSCREEN_OPTIONS,
  };
  const isModalOpen = useSegments().some((segment) => segment in optionsByGroup);

  useEffect(() => setPendingLink(null), []);

  return (
    <>
      <Stack
        screenOptions={({ route }) => ({ headerShown: false, ...optionsByGroup[route.name.split("/")[0] ?? ""] })}
      />
      <UndoBanner isHidden={isModalOpen} />
      <NotificationEffects />
    </>
  );
}
