import { useWindowDimensions, View } from "react-native";

import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale";
import { useCurrentUser } from "@/hooks/use-account";
import { setPenColor, setPenWidth } from "@/store/canvas-store";
import { mergeClassNames } from "@/utils/class-names";
import { FREE_COLORS, isFreeColor, PEN_WIDTHS } from "@/utils/pen";

import { ColorSwatch, PaletteSwatch } from "./color-swatch";

/** A narrower screen has one button that steps through the widths. */
const MIN_WIDTH_FOR_ALL_WIDTHS = 384;

function WidthButton({
  dotSize,
  isSelected,
  ...props
}: PressableScaleProps & { dotSize: number; isSelected: boolean }) {
  return (
    <PressableScale className="h-11 max-w-14 flex-1 items-center justify-center" {...props}>
      <View className={mergeClassNames("size-8 items-center justify-center rounded-full", isSelected && "bg-raised")}>
        <View
          className={mergeClassNames("rounded-full", isSelected ? "bg-foreground" : "bg-muted")}
          style={{ width: dotSize, height: dotSize }}
        />
      </View>
    </PressableScale>
  );
}

export function PenOptions({
  color,
  width,
  onOpenPalette,
}: {
  color: string;
  width: number;
  onOpenPalette: () => void;
}) {
  const { isPremium } = useCurrentUser();
  const hasRoomForAllWidths = useWindowDimensions().width >= MIN_WIDTH_FOR_ALL_WIDTHS;
  const currentWidth = PEN_WIDTHS.find(({ value }) => value === width) ?? PEN_WIDTHS[0];
  const nextWidth = PEN_WIDTHS.find(({ value }) => value > width) ?? PEN_WIDTHS[0];

  return (
    <View className="flex-1 flex-row items-center justify-center">
      <View role="radiogroup" aria-label="Pen colour" className="flex-row">
        {FREE_COLORS.map((option) => (
          <ColorSwatch key={option.value} color={option} value={color} onChange={setPenColor} />
        ))}
      </View>
      <PaletteSwatch color={isFreeColor(color) ? undefined : color} onOpen={isPremium ? onOpenPalette : undefined} />
      <View className="h-6 w-px bg-border" />
      {hasRoomForAllWidths ? (
        <View role="radiogroup" aria-label="Pen width" className="max-w-33 flex-1 flex-row">
          {PEN_WIDTHS.map(({ value, name, dotSize }) => (
            <WidthButton
              key={value}
              role="radio"
              aria-label={name}
              aria-checked={value === width}
              dotSize={dotSize}
              isSelected={value === width}
              onPress={() => setPenWidth(value)}
            />
          ))}
        </View>
      ) : (
        <WidthButton
          aria-label={`Pen width: ${currentWidth.name}`}
          dotSize={currentWidth.dotSize}
          isSelected
          onPress={() => setPenWidth(nextWidth.value)}
        />
      )}
    </View>
  );
}
