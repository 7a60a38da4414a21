import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";

import { dismissUndo, useUndoStore } from "@/store/undo-store";

import { AppText } from "./app-text";
import { Button } from "./button";
import { useBottomPadding } from "./screen";

const VISIBLE_MS = 8000;
const TOOLBAR_CLEARANCE = 62;

/** Shown above the current screen's toolbar after `offerUndo`. `isHidden` does not stop the offer's timeout. */
export function UndoBanner({ isHidden }: { isHidden: boolean }) {
  const offer = useUndoStore((state) => state.offer);
  const bottom = useBottomPadding() + TOOLBAR_CLEARANCE;

  useEffect(() => {
    if (!offer) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timeout = setTimeout(dismissUndo, VISIBLE_MS);
    return () => clearTimeout(timeout);
  }, [offer]);

  // The offer belongs to the signed-in account, whose layout this banner is part of.
  useEffect(() => dismissUndo, []);

  if (!offer || isHidden) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      className="absolute inset-x-4 flex-row items-center rounded-2xl bg-foreground p-1.5 pl-4"
      style={{ bottom }}
    >
      <AppText variant="detail" className="flex-1 font-semibold text-background">
        {offer.message}
      </AppText>
      <Button
        label="Undo"
        className="rounded-xl"
        isCompact
        onPress={() => {
          dismissUndo();
          offer.onUndo();
        }}
      />
    </Animated.View>
  );
}
