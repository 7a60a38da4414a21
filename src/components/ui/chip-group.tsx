import { ScrollView } from "react-native";

import { mergeClassNames } from "@/utils/class-names";

import { AppText } from "./app-text";
import { type ChoiceProps, RadioOption } from "./radio-option";

/** A horizontally scrolling row of pills, with its own 16 pt side margins. */
export function ChipGroup<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClassNames(
              "min-h-9 min-w-11 items-center justify-center rounded-full px-4",
              isSelected ? "bg-foreground" : "bg-raised/70",
            )}
          >
            <AppText
              variant="detail"
              maxFontSizeMultiplier={1.4}
              className={mergeClassNames("font-semibold", isSelected ? "text-background" : "text-secondary")}
            >
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </ScrollView>
  );
}
