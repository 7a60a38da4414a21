import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { IconName } from "@/utils/icons";

import { AppText } from "./app-text";
import { Button } from "./button";
import { TintedIcon } from "./icon";

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** Fills its parent and scrolls when it overflows. Children are its buttons. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow items-center justify-center gap-5 px-7 py-4">
      {illustration}
      {icon && <TintedIcon name={icon} size={80} />}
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
