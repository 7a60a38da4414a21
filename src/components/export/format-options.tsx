import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";

import { PhotoTile } from "@/components/albums/photo-tile";
import { AppText } from "@/components/ui/app-text";
import { PressableScale } from "@/components/ui/pressable-scale";
import { PAPER_THEMES, type PaperThemeName } from "@/rendering/paper";
import type { PhotoView } from "@/services/sync/types";
import { mergeClassNames } from "@/utils/class-names";

const THEME_OPTIONS: { name: PaperThemeName; label: string }[] = [
  { name: "cream", label: "Cream" },
  { name: "mint", label: "Mint" },
  { name: "midnight", label: "Midnight" },
];

function OptionRow({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow items-center justify-center gap-1 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

function Option({
  label,
  isSelected,
  onPress,
  children,
}: PropsWithChildren<{ label: string; isSelected: boolean; onPress: () => void }>) {
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames("rounded-[14px] border-2 p-0.5", isSelected ? "border-primary" : "border-transparent")}
    >
      {children}
    </PressableScale>
  );
}

export function ThemePicker({ value, onChange }: { value: PaperThemeName; onChange: (value: PaperThemeName) => void }) {
  return (
    <OptionRow label="Paper">
      {THEME_OPTIONS.map(({ name, label }) => (
        <Option key={name} label={label} isSelected={name === value} onPress={() => onChange(name)}>
          <View
            className="h-9 min-w-20 items-center justify-center rounded-[10px] px-3"
            style={{ backgroundColor: PAPER_THEMES[name].background }}
          >
            <AppText
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className="font-semibold"
              style={{ color: PAPER_THEMES[name].ink }}
            >
              {label}
            </AppText>
          </View>
        </Option>
      ))}
    </OptionRow>
  );
}

export function ExportPhotoPicker({
  photos,
  value,
  onChange,
}: {
  photos: readonly PhotoView[];
  value: string;
  onChange: (photoId: string) => void;
}) {
  return (
    <OptionRow label="Photo to export">
      {photos.map((photo, index) => (
        <Option
          key={photo.id}
          label={`Photo ${index + 1}`}
          isSelected={photo.id === value}
          onPress={() => onChange(photo.id)}
        >
          <View className="w-11 overflow-hidden rounded-[10px]">
            <PhotoTile photo={photo} />
          </View>
        </Option>
      ))}
    </OptionRow>
  );
}
