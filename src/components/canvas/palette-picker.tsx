import { View } from "react-native";

import { useBottomPadding } from "@/components/ui/screen";
import { PREMIUM_COLORS } from "@/utils/pen";

import { ColorSwatch } from "./color-swatch";
import { PickerPanel } from "./picker-panel";

export function PalettePicker({
  color,
  onPick,
  onClose,
}: {
  color: string;
  onPick: (color: string) => void;
  onClose: () => void;
}) {
  const paddingBottom = useBottomPadding();
  return (
    <PickerPanel title="Colours" onClose={onClose}>
      <View role="radiogroup" aria-label="Colour" className="flex-row flex-wrap gap-y-2 px-3" style={{ paddingBottom }}>
        {PREMIUM_COLORS.map((option) => (
          <View key={option.value} className="w-[16.66%] items-center">
            <ColorSwatch color={option} value={color} onChange={onPick} />
          </View>
        ))}
      </View>
    </PickerPanel>
  );
}
