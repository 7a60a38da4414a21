import { View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";

import { AppText } from "./app-text";
import { type ChoiceProps, RadioOption } from "./radio-option";

export function SegmentedControl<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-card p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-9 grow items-center justify-center rounded-xl px-2",
              isSelected && "bg-border",
            )}
          >
            <AppText
              variant="detail"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className={mergeClassNames("font-semibold", !isSelected && "text-muted")}
            >
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}
