import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { mergeClassNames } from "@/utils/class-names";

interface StepperProps extends PropsWithChildren {
  /** Completes the labels "Previous ..." and "Next ...". */
  noun: string;
  isDisabled?: boolean;
  onStep: (step: 1 | -1) => void;
}

export function Stepper({ noun, isDisabled, onStep, children }: StepperProps) {
  return (
    <View className="flex-1 flex-row items-center justify-center">
      <IconButton
        icon="chevronLeft"
        label={`Previous ${noun}`}
        className="bg-transparent"
        disabled={isDisabled}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevronRight"
        label={`Next ${noun}`}
        className="bg-transparent"
        disabled={isDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/** A line of text in one of the fixed-height rows under the photo. */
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

/** The rows have a fixed height, so that the photo keeps its size when the tool changes. */
export function ControlRow({ children, className }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={mergeClassNames("h-12 flex-row items-center justify-center gap-2 px-4", className)}>
      {children}
    </View>
  );
}
