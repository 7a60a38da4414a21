import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale";
import { openPremium } from "@/hooks/open-premium";
import { mergeClassNames } from "@/utils/class-names";
import type { PenColor } from "@/utils/pen";

const WHEEL_COLORS = ["#FF6961", "#FFB340", "#FFD60A", "#63E6A0", "#64D2FF", "#BF8CFF"];
// A circle's dashed outline, as wide as its diameter, makes a wedge.
const WHEEL_RADIUS = 8;
const WEDGE_LENGTH = (2 * Math.PI * WHEEL_RADIUS) / WHEEL_COLORS.length;

type SwatchProps = PropsWithChildren<Omit<PressableScaleProps, "children"> & { isSelected: boolean }>;

function Swatch({ isSelected, children, ...props }: SwatchProps) {
  return (
    <PressableScale className="size-11 items-center justify-center" {...props}>
      <View
        className={mergeClassNames(
          "rounded-full border-2 p-0.5",
          isSelected ? "border-foreground" : "border-transparent",
        )}
      >
        <View className="size-8 items-center justify-center">{children}</View>
      </View>
    </PressableScale>
  );
}

export function ColorSwatch({
  color,
  value,
  onChange,
}: {
  color: PenColor;
  value: string;
  onChange: (color: string) => void;
}) {
  const { name, value: swatchColor } = color;
  const isSelected = swatchColor === value;
  return (
    <Swatch
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={() => onChange(swatchColor)}
    >
      <View className="size-8 rounded-full border border-white/25" style={{ backgroundColor: swatchColor }} />
    </Swatch>
  );
}

interface PaletteSwatchProps {
  /** The palette's colour, when one is in use. */
  color?: string;
  /** Absent for a free user, who gets the Premium sheet. */
  onOpen?: () => void;
}

export function PaletteSwatch({ color, onOpen }: PaletteSwatchProps) {
  return (
    <Swatch
      aria-label={onOpen ? "More colours" : "More colours (Premium)"}
      isSelected={color !== undefined}
      onPress={onOpen ?? (() => openPremium("colors"))}
    >
      <Svg viewBox="0 0 32 32" style={StyleSheet.absoluteFill}>
        {WHEEL_COLORS.map((wedgeColor, index) => (
          <Circle
            key={wedgeColor}
            cx={16}
            cy={16}
            r={WHEEL_RADIUS}
            fill="none"
            stroke={wedgeColor}
            strokeWidth={WHEEL_RADIUS * 2}
            strokeDasharray={[WEDGE_LENGTH * (WHEEL_COLORS.length - index), WEDGE_LENGTH * WHEEL_COLORS.length]}
          />
        ))}
      </Svg>
      <View className="size-5 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
        {!onOpen && <Icon name="lock" size={15} color="background" />}
      </View>
    </Swatch>
  );
}
