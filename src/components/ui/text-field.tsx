import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";
import { colors } from "@/utils/colors";

import { AppText } from "./app-text";

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown at the end of the field, such as a counter or a button. */
  accessory?: ReactNode;
}

export function TextField({ label, error, accessory, ...props }: TextFieldProps) {
  return (
    <View className="gap-1.5">
      <AppText variant="overline" aria-hidden className="px-1">
        {label}
      </AppText>
      <View
        className={mergeClassNames(
          "flex-row items-center rounded-2xl border bg-raised",
          error ? "border-destructive" : "border-transparent",
        )}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.muted}
          selectionColor={colors.primary}
          className="min-h-[50px] min-w-0 flex-1 px-4 text-body text-foreground"
          {...props}
        />
        {accessory}
      </View>
      {error && (
        <AppText role="alert" variant="detail" className="px-1 text-destructive">
          {error}
        </AppText>
      )}
    </View>
  );
}
