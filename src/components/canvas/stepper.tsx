import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";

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
        variant="plain"
        disabled={isDisabled}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon="chevronRight"
        label={`Next ${noun}`}
        variant="plain"
        disabled={isDisabled}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
