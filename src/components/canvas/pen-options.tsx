import { useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useCurrentUser } from "@/hooks/use-account";
import { setPenColor, setPenWidth } from "@/store/canvas-store";
import { mergeClassNames } from "@/utils/class-names";
import { colors } from "@/utils/colors";
import { FREE_COLORS, isFreeColor, PEN_WIDTHS } from "@/utils/pen";

import { ColorSwatch, PaletteSwatch } from "./color-swatch";
import { ControlRow } from "./control-row";

const SAMPLE_WIDTH_SCALE = 1 / 20;

function StrokeSample({ width, color }: { width: number; color: string }) {
  return (
    <Svg width={24} height={24} viewBox="0 0 28 28">
      <Path
        d="M4 18C7 9 11 6 13 13S20 21 24 10"
        fill="none"
        stroke={color}
        strokeWidth={width * SAMPLE_WIDTH_SCALE}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function WidthPicker({ width, onPick }: { width: number; onPick: (width: number) => void }) {
  return (
    <ControlRow className="px-3">
      <View role="radiogroup" aria-label="Pen width" className="flex-1 flex-row gap-1.5">
        {PEN_WIDTHS.map(({ value, name }) => {
          const isSelected = value === width;
          const color = isSelected ? colors.background : colors.foreground;
          return (
            <PressableScale
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onPick(value)}
              className={mergeClassNames(
                "h-11 grow flex-row items-center justify-center gap-1 rounded-full",
                isSelected ? "bg-foreground" : "bg-card",
              )}
            >
              <StrokeSample width={value} color={color} />
              <AppText variant="detail" maxFontSizeMultiplier={1.2} className="font-semibold" style={{ color }}>
                {name}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </ControlRow>
  );
}

interface PenOptionsProps {
  color: string;
  width: number;
  onOpenPalette: () => void;
}

/** The widths replace the colours while one is chosen, because a phone's row has no room for nine touch targets. */
export function PenOptions({ color, width, onOpenPalette }: PenOptionsProps) {
  const { isPremium } = useCurrentUser();
  const [isPickingWidth, setIsPickingWidth] = useState(false);

  function pickWidth(value: number): void {
    setPenWidth(value);
    setIsPickingWidth(false);
  }

  if (isPickingWidth) {
    return <WidthPicker width={width} onPick={pickWidth} />;
  }
  return (
    <ControlRow className="gap-0 px-1.5">
      <View className="max-w-[358px] flex-1 flex-row justify-between">
        {FREE_COLORS.map((option) => (
          <ColorSwatch key={option.value} color={option} value={color} onChange={setPenColor} />
        ))}
        <PaletteSwatch color={isFreeColor(color) ? undefined : color} onOpen={isPremium ? onOpenPalette : undefined} />
        <PressableScale
          aria-label={`Pen width: ${PEN_WIDTHS.find(({ value }) => value === width)?.name}`}
          onPress={() => setIsPickingWidth(true)}
          className="size-11 items-center justify-center rounded-full bg-card"
        >
          <StrokeSample width={width} color={colors.foreground} />
        </PressableScale>
      </View>
    </ControlRow>
  );
}
