import { ScrollView } from "react-native";

import { type ChoiceProps, RadioOptions } from "./radio-options";

/** A horizontally scrolling row of pills, with its own 16 pt side margins. */
export function ChipGroup<Value extends string>({ label, ...props }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      <RadioOptions variant="chip" {...props} />
    </ScrollView>
  );
}
