import { View } from "react-native";

import { colors, type ColorToken, getTint } from "@/utils/colors";
import type { IconName } from "@/utils/icons";

import { AppText } from "./app-text";
import { Icon } from "./icon";

export function Badge({ label, color, icon }: { label: string; color: ColorToken; icon?: IconName }) {
  return (
    <View className="flex-row items-center gap-1 rounded-full px-2 py-0.5" style={{ backgroundColor: getTint(color) }}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="caption" className="font-semibold" maxFontSizeMultiplier={1.4} style={{ color: colors[color] }}>
        {label}
      </AppText>
    </View>
  );
}
