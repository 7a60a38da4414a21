import type { ReactNode } from "react";
import { View } from "react-native";

import { navigateBack } from "@/hooks/navigate-back";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface NavigationBarProps {
  title?: string;
  /** Replaces `title`. */
  center?: ReactNode;
  actions?: ReactNode;
  dismissIcon?: "back" | "close";
  onDismiss?: () => void;
}

export function NavigationBar({
  title,
  center,
  actions,
  dismissIcon = "back",
  onDismiss = navigateBack,
}: NavigationBarProps) {
  return (
    // The sides share the free width equally, which centres the middle on the screen.
    <View className="flex-row items-center px-4 py-2">
      <View className="min-w-11 flex-1">
        <IconButton icon={dismissIcon} label={dismissIcon === "back" ? "Back" : "Close"} onPress={onDismiss} />
      </View>
      <View className="shrink items-center">
        {center ??
          (title && (
            <AppText
              variant="label"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className="px-2 text-center"
            >
              {title}
            </AppText>
          ))}
      </View>
      <View className="min-w-11 flex-1 flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}
