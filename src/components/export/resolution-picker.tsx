import { router } from "expo-router";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { ExportResolution } from "@/services/api/types";
import { EXPORT_LONG_EDGES } from "@/services/exports/export-files";

const STANDARD = { value: "standard", label: `Standard · ${EXPORT_LONG_EDGES.standard} px` } as const;
const HIGH = { value: "high", label: `High · ${EXPORT_LONG_EDGES.high} px` } as const;

interface ResolutionPickerProps {
  value: ExportResolution;
  isPremium: boolean;
  onChange: (value: ExportResolution) => void;
}

export function ResolutionPicker({ value, isPremium, onChange }: ResolutionPickerProps) {
  if (isPremium) {
    return <SegmentedControl label="Resolution" options={[STANDARD, HIGH]} value={value} onChange={onChange} />;
  }
  return (
    <View className="flex-row flex-wrap items-center justify-between rounded-2xl bg-card px-3.5">
      <AppText variant="detail" maxFontSizeMultiplier={1.3} className="py-3">
        {STANDARD.label}
      </AppText>
      <PressableScale
        aria-label={`${HIGH.label}, needs Premium`}
        className="min-h-11 flex-row items-center gap-1"
        onPress={() => router.push("/premium?feature=export")}
      >
        <Icon name="lock" size={14} color="premium" />
        <AppText variant="detail" maxFontSizeMultiplier={1.3} className="font-semibold text-premium">
          {HIGH.label}
        </AppText>
      </PressableScale>
    </View>
  );
}
