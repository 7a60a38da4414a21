import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { mergeClassNames } from "@/utils/class-names";

/** The rows have a fixed height, so that the photo keeps its size when the tool changes. */
export function ControlRow({ children, className }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={mergeClassNames("h-12 flex-row items-center justify-center gap-2 px-4", className)}>
      {children}
    </View>
  );
}

/** Text inside a `ControlRow`. */
export function RowText({
  children,
  className,
  lineCount = 1,
}: PropsWithChildren<{ className?: string; lineCount?: number }>) {
  return (
    <AppText
      variant="detail"
      aria-live="polite"
      numberOfLines={lineCount}
      maxFontSizeMultiplier={1.2}
      className={mergeClassNames("shrink text-center text-secondary", className)}
    >
      {children}
    </AppText>
  );
}
