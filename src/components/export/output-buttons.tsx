import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ProgressRing } from "@/components/ui/progress-ring";
import type { ImageOutput, OutputTarget } from "@/hooks/use-image-output";

interface OutputButtonsProps {
  output: ImageOutput;
  disabled?: boolean;
  onPress: (target: OutputTarget) => void;
}

/** Save and Share. The progress and Cancel replace them while the image renders. */
export function OutputButtons({ output: { progress, cancelOutput }, disabled, onPress }: OutputButtonsProps) {
  if (progress !== null) {
    return (
      <View className="min-h-[50px] flex-row items-center gap-3 rounded-2xl bg-raised pl-3.5">
        <ProgressRing fraction={progress} label="Exporting" size={26} />
        <AppText variant="detail" aria-hidden maxFontSizeMultiplier={1.3} className="flex-1 font-semibold">
          Exporting…
        </AppText>
        <Button label="Cancel" variant="link" isCompact onPress={cancelOutput} />
      </View>
    );
  }
  return (
    <View className="flex-row gap-2">
      <Button
        label="Save"
        icon="save"
        variant="secondary"
        className="flex-1"
        disabled={disabled}
        onPress={() => onPress("save")}
      />
      <Button label="Share" icon="share" className="flex-1" disabled={disabled} onPress={() => onPress("share")} />
    </View>
  );
}
