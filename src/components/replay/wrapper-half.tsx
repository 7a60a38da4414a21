import { type PropsWithChildren, useId } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import type { Size } from "@/utils/grid-layout";
import type { Point } from "@/utils/point-codec";

interface WrapperHalfProps extends PropsWithChildren {
  side: "top" | "bottom";
  path: readonly Point[];
  size: Size;
  tearProgress: SharedValue<number>;
}

/** The part of the card's wrapper on one side of `path`. It slides away as `tearProgress` goes from 0 to 1. */
export function WrapperHalf({ side, path, size, tearProgress, children }: WrapperHalfProps) {
  const gradientId = useId();
  const direction = side === "top" ? -1 : 1;
  const style = useAnimatedStyle(() => ({
    transform: [
      { translateY: direction * tearProgress.get() * size.height * 1.15 },
      { rotate: `${-direction * tearProgress.get() * 9}deg` },
    ],
  }));
  // Each half reaches one point past the line, so that no seam shows between them.
  const edge = path.map(({ x, y }) => `L${x} ${y - direction}`).join("");
  const outerY = side === "top" ? 0 : size.height;
  const outline = `M0 ${outerY}V${(path[0]?.y ?? 0) - direction}${edge}H${size.width}V${outerY}Z`;
  return (
    <Animated.View className="pointer-events-none absolute inset-0" style={style}>
      <View className="absolute inset-0">
        <Svg {...size}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={size.width}
              y2={size.height}
            >
              <Stop offset={0} stopColor="#5B3BD6" />
              <Stop offset={0.55} stopColor="#B03FB5" />
              <Stop offset={1} stopColor="#DB3A6B" />
            </LinearGradient>
          </Defs>
          <Path d={outline} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Animated.View>
  );
}
