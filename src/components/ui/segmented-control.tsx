import { View } from "react-native";

import { type ChoiceProps, RadioOptions } from "./radio-options";
import { useIsNarrowScreen } from "./screen-size";

export function SegmentedControl<Value extends string>({ label, ...props }: ChoiceProps<Value>) {
  // Equal widths would truncate the longest label on a narrow screen.
  const widthClassName = useIsNarrowScreen() ? "grow" : "flex-1";
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-card px-1">
      <RadioOptions variant="segment" className={widthClassName} {...props} />
    </View>
  );
}
