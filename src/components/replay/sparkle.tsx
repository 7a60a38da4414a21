import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** `className` positions it in its parent. */
export function Sparkle({ size, color, className }: { size: number; color: string; className: string }) {
  return (
    <View className={`absolute ${className}`}>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        <Path d="M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z" fill={color} />
      </Svg>
    </View>
  );
}
