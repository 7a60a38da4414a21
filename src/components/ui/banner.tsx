import { View } from "react-native";

import { mergeClassNames } from "@/utils/class-names";
import { colors, type ColorToken, getTint } from "@/utils/colors";
import type { IconName } from "@/utils/icons";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";

interface BannerProps {
  icon: IconName;
  color: ColorToken;
  message: string;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({ icon, color, message, action, className }: BannerProps) {
  const content = (
    <View
      className="min-h-11 flex-row items-center gap-2 rounded-2xl px-3.5 py-2"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText
        variant="detail"
        className="flex-1 font-semibold"
        maxFontSizeMultiplier={1.3}
        style={{ color: colors[color] }}
      >
        {message}
      </AppText>
      {action && (
        <AppText variant="detail" className="pl-1 font-semibold" maxFontSizeMultiplier={1.3}>
          {action.label}
        </AppText>
      )}
    </View>
  );
  return action ? (
    <PressableScale aria-label={`${message} ${action.label}`} onPress={action.onPress} className={className}>
      {content}
    </PressableScale>
  ) : (
    <View role="status" aria-live="polite" className={mergeClassNames("pointer-events-none", className)}>
      {content}
    </View>
  );
}
