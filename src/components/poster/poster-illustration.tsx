import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { ORNAMENT_PATHS } from "@/rendering/ornaments";
import { PAPER_THEMES } from "@/rendering/paper";
import { colors } from "@/utils/colors";

const DAY_COLORS = [colors.highlight, null, colors.info, colors.success, null, colors.primary, null];
const INK = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** A small poster with a print, two stickers and a day strip. */
export function PosterIllustration({ height }: { height: number }) {
  const { patternColor } = PAPER_THEMES.cream;
  return (
    <Svg aria-hidden width={height} height={height} viewBox="-110 -110 220 220">
      <Rect x={-56} y={-92} width={112} height={188} rx={10} fill={colors.raised} transform="rotate(9)" />
      <G transform="rotate(-5)">
        <Rect x={-60} y={-100} width={120} height={200} rx={10} fill={colors.paper} />
        <Path d="M-46 -84H-22" stroke={patternColor} strokeWidth={4} {...INK} />
        <Path d="M-44 -72H8" stroke={colors.paperInk} strokeWidth={8} {...INK} />
        <G transform="rotate(4)">
          <Rect x={-38} y={-45} width={78} height={92} rx={2} fill={patternColor} />
          <Rect x={-39} y={-48} width={78} height={92} rx={2} fill={colors.print} />
          <Rect x={-34} y={-43} width={68} height={68} fill={colors.info} />
          <Path d="M-34 25V10Q-18 -6 -2 10Q16 -2 34 8V25Z" fill={colors.success} />
          <Path
            d={ORNAMENT_PATHS.sun}
            transform="translate(10 -20) scale(0.36)"
            stroke={colors.print}
            strokeWidth={6}
            {...INK}
          />
          <Path d="M-18 35q4 -5 8 0t8 0t8 0t8 0" stroke={colors.paperInk} strokeWidth={2} {...INK} />
          <Rect x={-15} y={-53} width={30} height={9} fill={colors.primary} opacity={0.85} transform="rotate(-3)" />
        </G>
        {DAY_COLORS.map((color, index) => (
          <Circle
            key={index}
            cx={(index - 3) * 15}
            cy={80}
            r={5.5}
            fill={color ?? "none"}
            stroke={color ? "white" : patternColor}
            strokeWidth={1.5}
          />
        ))}
      </G>
      <Path
        d={ORNAMENT_PATHS.heart}
        transform="translate(-54 42) rotate(-16) scale(0.46)"
        fill={colors.primary}
        stroke="white"
        strokeWidth={9}
        strokeLinejoin="round"
      />
      <Path
        d={ORNAMENT_PATHS.sparkle}
        transform="translate(50 -54) rotate(10) scale(0.5)"
        fill={colors.highlight}
        stroke="white"
        strokeWidth={8}
        strokeLinejoin="round"
      />
      <Path d={ORNAMENT_PATHS.sparkle} transform="translate(-92 -50) scale(0.18)" fill={colors.info} />
      <Path d={ORNAMENT_PATHS.sparkle} transform="translate(92 40) scale(0.22)" fill={colors.primary} />
    </Svg>
  );
}
