import { useWindowDimensions, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { colors } from "@/utils/colors";

const PRINTS = [
  { angle: -21, sky: colors.premium, hill: "#5B3BD6" },
  { angle: 21, sky: colors.info, hill: colors.success },
  { angle: 0, sky: colors.primary, hill: "#B03FB5" },
];
const TICK_ANGLES = Array.from({ length: 13 }, (_, index) => (index - 6) * 6);
const DIAL_CENTER = "130 260";

/** Three prints fanned out over a dial. */
export function ReplayIllustration() {
  const height = Math.min(useWindowDimensions().height * 0.2, 170);
  return (
    <View aria-hidden>
      <Svg width={(height * 260) / 170} height={height} viewBox="0 0 260 170">
        {PRINTS.map(({ angle, sky, hill }) => (
          <G key={angle} transform={`rotate(${angle} ${DIAL_CENTER})`}>
            <Rect
              x={88}
              y={4}
              width={84}
              height={100}
              rx={5}
              fill={colors.print}
              stroke={colors.background}
              strokeWidth={3}
            />
            <Rect x={96} y={12} width={68} height={68} fill={sky} />
            <Circle cx={146} cy={31} r={9} fill={colors.highlight} />
            <Path d="M96 80V62Q112 38 130 62Q148 48 164 66V80Z" fill={hill} />
            <Path
              d="M110 93q5-7 10 0t10 0t10 0t10 0"
              fill="none"
              stroke={colors.paperInk}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </G>
        ))}
        {TICK_ANGLES.map((angle) => (
          <Path
            key={angle}
            d={angle % 18 === 0 ? "M130 124v18" : "M130 124v9"}
            transform={`rotate(${angle} ${DIAL_CENTER})`}
            stroke={angle === 0 ? colors.primary : colors.muted}
            strokeWidth={angle === 0 ? 4 : 2}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}
