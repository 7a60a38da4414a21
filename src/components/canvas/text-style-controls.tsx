import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FONT_FAMILIES } from "@/components/ui/font-families";
import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useCurrentUser } from "@/hooks/use-account";
import { TEXT_FONT_SIZES } from "@/rendering/doodles/create-artwork";
import { mergeClassNames } from "@/utils/class-names";
import type { DoodleDataOf } from "@/utils/doodle-geometry";
import { FREE_COLORS, PREMIUM_COLORS } from "@/utils/pen";

import { ColorSwatch, PaletteSwatch } from "./color-swatch";

type TextData = DoodleDataOf<"text">;

const FONT_OPTIONS = [
  { font: "handwriting", label: "Script" },
  { font: "marker", label: "Marker" },
  { font: "serif", label: "Serif" },
] as const;

export function TextStyleControls({
  data,
  onChange,
}: {
  data: TextData;
  onChange: (changes: Partial<TextData>) => void;
}) {
  const { isPremium } = useCurrentUser();
  return (
    <View className="gap-1 pt-2">
      <View className="flex-row justify-center gap-2 px-3">
        <View role="radiogroup" aria-label="Font" className="max-w-72 flex-1 flex-row gap-2">
          {FONT_OPTIONS.map(({ font, label }) => (
            <PressableScale
              key={font}
              role="radio"
              aria-checked={font === data.font}
              onPress={() => onChange({ font })}
              className={mergeClassNames(
                "h-11 flex-1 items-center justify-center rounded-full",
                font === data.font ? "bg-foreground" : "bg-raised",
              )}
            >
              <AppText
                allowFontScaling={false}
                className={mergeClassNames("px-1", font === data.font && "text-background")}
                style={{ fontFamily: FONT_FAMILIES[font], fontSize: TEXT_FONT_SIZES[font] * 0.53 }}
              >
                {label}
              </AppText>
            </PressableScale>
          ))}
        </View>
        <IconButton
          icon="textBackground"
          label="Background"
          role="switch"
          aria-checked={data.hasBackground}
          variant={data.hasBackground ? "primary" : "raised"}
          onPress={() => onChange({ hasBackground: !data.hasBackground })}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Text colour"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center px-3"
      >
        {[...FREE_COLORS, ...(isPremium ? PREMIUM_COLORS : [])].map((option) => (
          <ColorSwatch key={option.value} color={option} value={data.color} onChange={(color) => onChange({ color })} />
        ))}
        {!isPremium && <PaletteSwatch />}
      </ScrollView>
    </View>
  );
}
