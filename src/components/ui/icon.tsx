import { SymbolView } from "expo-symbols";
import { PixelRatio, Platform, View } from "react-native";

import { colors, type ColorToken, getTint } from "@/utils/colors";
import { type IconName, icons } from "@/utils/icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 22, color = "foreground" }: IconProps) {
  const { sf, material } = icons[name];
  // Android draws the symbol as text, which the system's font scale would enlarge beyond the icon's box.
  const fontScale = Platform.OS === "android" ? PixelRatio.getFontScale() : 1;
  return (
    <SymbolView
      aria-hidden
      name={{ ios: sf, android: material, web: material }}
      size={size / fontScale}
      style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}
      tintColor={colors[color]}
    />
  );
}

/** An icon on a tint of its own colour. */
export function TintedIcon({ name, size = 34, color = "primary" }: IconProps) {
  const borderRadius = size > 48 ? size * 0.28 : size / 2;
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor: getTint(color) }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
