import { PressableScale, type PressableScaleProps } from "./pressable-scale";

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One option of a radio group. It is 36 pt tall, and its hit slop completes the 44 pt touch target. */
export function RadioOption({ isSelected, ...props }: PressableScaleProps & { isSelected: boolean }) {
  return <PressableScale role="radio" aria-checked={isSelected} hitSlop={4} {...props} />;
}
