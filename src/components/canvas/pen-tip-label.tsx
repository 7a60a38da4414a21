import { View } from "react-native";
import Animated, { Easing, type SharedValue, useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import type { Person } from "@/services/api/types";
import type { LiveStroke } from "@/services/canvas/live-strokes";
import type { TouchState } from "@/utils/canvas/touch-state";
import { type CanvasLayout, convertGridToScreen } from "@/utils/canvas/view";
import { getMemberColor } from "@/utils/colors";
import { clampValue } from "@/utils/doodle-geometry";

interface PenTipLabelProps {
  person: Person;
  strokes: SharedValue<LiveStroke[]>;
  layout: CanvasLayout;
  touch: SharedValue<TouchState>;
}

const TIP_OFFSET = 8;
const RESERVED_SIZE = { width: 72, height: 26 };

/** Follows the end of a friend's stroke. It stays at the edge when the stroke is outside a zoomed view. */
export function PenTipLabel({ person, strokes, layout, touch }: PenTipLabelProps) {
  const { id: personId } = person;
  const positionStyle = useAnimatedStyle(() => {
    const tip = strokes
      .get()
      .findLast(({ authorId }) => authorId === personId)
      ?.points.at(-1);
    if (!tip) {
      return { opacity: 0 };
    }
    const { x, y } = convertGridToScreen(tip, layout, touch.get().zoom);
    const timing = { duration: 50, easing: Easing.linear };
    return {
      opacity: 1,
      transform: [
        { translateX: withTiming(clampValue(x + TIP_OFFSET, 0, layout.viewport.width - RESERVED_SIZE.width), timing) },
        {
          translateY: withTiming(clampValue(y + TIP_OFFSET, 0, layout.viewport.height - RESERVED_SIZE.height), timing),
        },
      ],
    };
  });

  return (
    <Animated.View className="pointer-events-none absolute top-0 left-0" style={positionStyle}>
      <View
        accessible
        aria-label={`${person.displayName} is drawing`}
        className="h-6 max-w-32 flex-row items-center gap-1 rounded-full rounded-tl-sm px-2.5"
        style={{ backgroundColor: getMemberColor(person.colorIndex) }}
      >
        {person.avatarUrl && (
          <View className="-ml-2">
            <Avatar person={person} size={22} />
          </View>
        )}
        <AppText
          variant="caption"
          numberOfLines={1}
          allowFontScaling={false}
          className="shrink font-bold text-background"
        >
          {person.displayName.split(" ")[0]}
        </AppText>
      </View>
    </Animated.View>
  );
}
