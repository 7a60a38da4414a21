import { useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { useServices } from "@/hooks/use-services";
import { getMemberColor } from "@/utils/colors";
import { getMissingPhotoCount } from "@/utils/grid-layout";

/** A multi-select passes through the full grids of 2, 3 and 4 photos. Only the count at which it stops is celebrated. */
const DEBOUNCE_MS = 900;

const CONFETTI_STYLES = Array.from({ length: 28 }, (_, index) => {
  // The golden angle spreads any number of pieces evenly.
  const angle = index * 2.4;
  const distance = 40 + 28 * Math.sqrt(index);
  return {
    backgroundColor: getMemberColor(index % 5),
    animationName: {
      from: { opacity: 1, transform: [{ translateX: 0 }, { translateY: 0 }, { rotate: "0deg" }] },
      "70%": { opacity: 1 },
      to: {
        opacity: 0,
        transform: [
          { translateX: Math.cos(angle) * distance },
          { translateY: Math.sin(angle) * distance },
          { rotate: `${180 + index * 20}deg` },
        ],
      },
    },
    animationDuration: 1100,
    animationTimingFunction: "ease-out" as const,
  };
});

/** A burst of confetti when a new photo fills the grid's last cell. */
export function Celebration({ photoCount }: { photoCount: number }) {
  const { feedback } = useServices();
  const isMotionReduced = useReducedMotion();
  const [settled, setSettled] = useState({ photoCount, isCelebrated: false });

  useEffect(() => {
    if (photoCount === settled.photoCount) {
      return undefined;
    }
    const timeout = setTimeout(() => {
      const isCelebrated = photoCount > settled.photoCount && getMissingPhotoCount(photoCount) === 0;
      setSettled({ photoCount, isCelebrated });
      if (isCelebrated) {
        feedback.playHaptic("success");
      }
    }, DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [feedback, photoCount, settled.photoCount]);

  return (
    settled.isCelebrated &&
    !isMotionReduced && (
      <View key={settled.photoCount} className="pointer-events-none absolute inset-0 items-center justify-center">
        {CONFETTI_STYLES.map((style, index) => (
          <Animated.View key={index} className="absolute h-4 w-2 rounded-sm opacity-0" style={style} />
        ))}
      </View>
    )
  );
}
