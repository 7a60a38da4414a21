import { View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";

import { AppText } from "./app-text";
import { PressableScale } from "./pressable-scale";

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const VARIANTS = {
  chip: {
    shape: "rounded-full px-4",
    selected: { fill: "bg-foreground", text: "text-background" },
    unselected: { fill: "bg-raised/70", text: "text-secondary" },
  },
  segment: {
    shape: "rounded-xl px-1",
    selected: { fill: "bg-border", text: "text-foreground" },
    unselected: { fill: "", text: "text-muted" },
  },
} as const;

interface RadioOptionsProps<Value extends string> extends Omit<ChoiceProps<Value>, "label"> {
  variant: keyof typeof VARIANTS;
  /** Applies to each option. */
  className?: string;
}

/** The options of a radio group. Each is a 36 pt shape inside a 44 pt touch target. */
export function RadioOptions<Value extends string>({
  options,
  value,
  onChange,
  variant,
  className,
}: RadioOptionsProps<Value>) {
  const { shape, selected, unselected } = VARIANTS[variant];
  return options.map((option) => {
    const isSelected = option.value === value;
    const { fill, text } = isSelected ? selected : unselected;
    return (
      <PressableScale
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        className={mergeClassNames("min-w-11 py-1", className)}
      >
        <View className={mergeClassNames("min-h-9 items-center justify-center", shape, fill)}>
          <AppText
            variant="detail"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className={mergeClassNames("font-semibold", text)}
          >
            {option.label}
          </AppText>
        </View>
      </PressableScale>
    );
  });
}
