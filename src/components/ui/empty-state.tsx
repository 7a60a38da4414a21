import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";
import type { IconName } from "@/utils/icons";

import { AppText } from "./app-text";
import { Button } from "./button";
import { TintedIcon } from "./icon";
import { useIsShortScreen } from "./screen-size";

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** Fills its parent and scrolls when it overflows. Children are its buttons. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const isShortScreen = useIsShortScreen();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName={mergeClassNames(
        "grow items-center justify-center",
        isShortScreen ? "gap-3.5 px-5 py-2" : "gap-6 px-8 py-4",
      )}
    >
      {illustration}
      {icon && <TintedIcon name={icon} size={isShortScreen ? 56 : 80} />}
      <View className="gap-2">
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        {message && <AppText className="text-center text-secondary">{message}</AppText>}
      </View>
      {children && <View className="w-full max-w-64 gap-2.5">{children}</View>}
    </ScrollView>
  );
}

export function ErrorState({ title, message, onRetry }: { title: string; message: string; onRetry: () => void }) {
  return (
    <EmptyState icon="error" title={title} message={message}>
      <Button label="Retry" icon="retry" onPress={onRetry} />
    </EmptyState>
  );
}
