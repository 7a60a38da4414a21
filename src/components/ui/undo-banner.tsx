import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";

import { dismissUndo, useUndoStore } from "@/store/undo-store";

import { AppText } from "./app-text";
import { Button } from "./button";
import { useBottomPadding } from "./screen";

const VISIBLE_MILLISECONDS = 8000;
const TOOLBAR_CLEARANCE = 72;

/** Floats above the current screen's toolbar after `offerUndo`. */
export function UndoBanner() {
  const offer = useUndoStore((state) => state.offer);
  const bottom = useBottomPadding() + TOOLBAR_CLEARANCE;

  useEffect(() => {
    if (!offer) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(offer.message);
    const timeout = setTimeout(dismissUndo, VISIBLE_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, [offer]);

  // The offer belongs to the signed-in account, whose layout this banner is part of.
  useEffect(() => dismissUndo, []);

  if (!offer) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      className="absolute inset-x-4 flex-row items-center rounded-2xl border border-border bg-raised py-1 pl-4"
      style={{ bottom }}
    >
      <AppText variant="detail" className="flex-1">
        {offer.message}
      </AppText>
      <Button
        label="Undo"
        variant="link"
        isCompact
        onPress={() => {
          dismissUndo();
          offer.onUndo();
        }}
      />
    </Animated.View>
  );
}
