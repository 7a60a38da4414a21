import { usePreventRemove } from "expo-router";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";

/** A panel over the lower part of the canvas. Its content runs under the home indicator. */
export function PickerPanel({ title, onClose, children }: PropsWithChildren<{ title: string; onClose: () => void }>) {
  usePreventRemove(true, onClose);
  return (
    <Animated.View entering={FadeIn.duration(150)} className="absolute inset-0 justify-end bg-black/40">
      <Pressable aria-hidden accessible={false} focusable={false} className="absolute inset-0" onPress={onClose} />
      <Animated.View
        entering={FadeInDown.duration(200)}
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        className="max-h-[75%] gap-2 rounded-t-[28px] bg-card"
      >
        <View className="flex-row items-center justify-between pt-3 pr-3 pl-5">
          <AppText variant="heading">{title}</AppText>
          <IconButton icon="close" label="Close" variant="raised" onPress={onClose} />
        </View>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
