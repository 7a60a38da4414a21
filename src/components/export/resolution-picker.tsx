import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useIsNarrowScreen } from "@/components/ui/screen-size";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { openPremium } from "@/hooks/open-premium";
import type { ExportResolution } from "@/services/api/types";
import { EXPORT_LONG_EDGES } from "@/services/exports/export-files";

interface ResolutionPickerProps {
  value: ExportResolution;
  isPremium: boolean;
  onChange: (value: ExportResolution) => void;
}

export function ResolutionPicker({ value, isPremium, onChange }: ResolutionPickerProps) {
  const isNarrowScreen = useIsNarrowScreen();
  const createOption = (resolution: ExportResolution, name: string) => ({
    value: resolution,
    label: isNarrowScreen ? name : `${name} · ${EXPORT_LONG_EDGES[resolution]} px`,
  });
  const standard = createOption("standard", "Standard");
  const high = createOption("high", "High");

  if (isPremium) {
    return <SegmentedControl label="Resolution" options={[standard, high]} value={value} onChange={onChange} />;
  }
  return (
    <View className="flex-row items-center justify-between rounded-2xl bg-card px-3.5">
      <AppText variant="detail" maxFontSizeMultiplier={1.3} className="py-3">
        {standard.label}
      </AppText>
      <PressableScale
        aria-label={`${high.label}, needs Premium`}
        className="min-h-11 flex-row items-center gap-1"
        onPress={() => openPremium("export")}
      >
        <Icon name="lock" size={14} color="premium" />
        <AppText variant="detail" maxFontSizeMultiplier={1.3} className="font-semibold text-premium">
          {high.label}
        </AppText>
      </PressableScale>
    </View>
  );
}
