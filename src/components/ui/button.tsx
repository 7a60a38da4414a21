import { ActivityIndicator, View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";
import { colors } from "@/utils/colors";
import type { IconName } from "@/utils/icons";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";
import { useIsNarrowScreen } from "./screen-size";

const VARIANTS = {
  primary: { background: "bg-primary", foreground: "onPrimary" },
  secondary: { background: "bg-raised", foreground: "foreground" },
  destructive: { background: "bg-destructive/15", foreground: "destructive" },
  link: { background: "", foreground: "primary" },
  quiet: { background: "", foreground: "muted" },
} as const;

interface ButtonProps extends Omit<PressableScaleProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** A 44 pt pill with smaller text, for banners and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isLoading,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const visibleIcon = useIsNarrowScreen() ? undefined : icon;
  const { background } = VARIANTS[variant];
  const foreground = disabled ? "muted" : VARIANTS[variant].foreground;
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(
        "flex-row items-center justify-center px-3 py-2",
        isCompact ? "min-h-11 rounded-full px-4" : "min-h-[50px] rounded-2xl",
        disabled && background ? "bg-raised/50" : background,
        className,
      )}
      {...props}
    >
      {/* The label stays in the layout while loading, so that the button keeps its size. */}
      <View className={mergeClassNames("shrink flex-row items-center gap-1.5", isLoading && "opacity-0")}>
        {visibleIcon && <Icon name={visibleIcon} size={20} color={foreground} />}
        <AppText
          variant={isCompact ? "detail" : "body"}
          maxFontSizeMultiplier={1.4}
          className="shrink text-center font-semibold"
          style={{ color: colors[foreground] }}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <View className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[foreground]} />
        </View>
      )}
    </PressableScale>
  );
}
