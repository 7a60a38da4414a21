import type { ReactNode } from "react";
import { View } from "react-native";

import { navigateBack } from "@/hooks/navigate-back";

import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface NavigationBarProps {
  title?: string;
  /** Shown in place of `title`. */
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
    <View className="flex-row items-center gap-2 px-4 py-2">
      <IconButton icon={dismissIcon} label={dismissIcon === "back" ? "Back" : "Close"} onPress={onDismiss} />
      <View className="flex-1 items-center">
        {center ??
          (title && (
            <AppText variant="label" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
          ))}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{actions}</View>
    </View>
  );
}
