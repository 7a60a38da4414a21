import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { clampValue } from "@/utils/doodle-geometry";
import type { Size } from "@/utils/grid-layout";

interface CropFrameProps {
  /** The photo on the screen. */
  size: Size;
  offset: SharedValue<number>;
  onStep: (step: 1 | -1) => void;
}

/** The cell's square over the photo, with the rest dimmed. A drag anywhere moves it along the long edge. */
export function CropFrame({ size, offset, onStep }: CropFrameProps) {
  const isWide = size.width > size.height;
  const sideLength = Math.min(size.width, size.height);
  const maxDistance = Math.abs(size.width - size.height);
  const gesture = usePanGesture({
    testID: "crop",
    minDistance: 0,
    onUpdate({ changeX, changeY }) {
      "worklet";
      offset.set(clampValue(offset.get() + (isWide ? changeX : changeY) / Math.max(maxDistance, 1), 0, 1));
    },
  });
  const frameStyle = useAnimatedStyle(() => {
    const distance = (offset.get() - 1) * maxDistance;
    return { transform: [{ translateX: isWide ? distance : 0 }, { translateY: isWide ? 0 : distance }] };
  });
  const shadeSize = isWide ? { width: maxDistance, height: sideLength } : { width: sideLength, height: maxDistance };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Crop position"
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === "increment" ? 1 : -1)}
        style={size}
      >
        <Animated.View
          className="pointer-events-none absolute"
          style={[{ flexDirection: isWide ? "row" : "column" }, frameStyle]}
        >
          <View className="bg-black/65" style={shadeSize} />
          <View className="border-2 border-foreground" style={{ width: sideLength, height: sideLength }} />
          <View className="bg-black/65" style={shadeSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
