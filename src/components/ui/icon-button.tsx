import { mergeClassNames } from "@/utils/class-names";
import type { IconName } from "@/utils/icons";

import { Icon } from "./icon";
import { PressableScale, type PressableScaleProps } from "./pressable-scale";

const VARIANTS = {
  default: { background: "bg-card", foreground: "foreground" },
  raised: { background: "bg-raised", foreground: "foreground" },
  plain: { background: "", foreground: "foreground" },
  quiet: { background: "", foreground: "muted" },
  primary: { background: "bg-primary", foreground: "onPrimary" },
  overlay: { background: "bg-black/60", foreground: "foreground" },
} as const;

interface IconButtonProps extends Omit<PressableScaleProps, "children"> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, variant = "default", disabled, className, ...props }: IconButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-full",
        background,
        disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={icon === "back" ? 18 : 22} color={foreground} />
    </PressableScale>
  );
}
