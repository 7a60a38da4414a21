import Svg, { Path, Text } from "react-native-svg";

import { FONT_FAMILIES } from "@/components/ui/font-families";
import { WHITE_INK } from "@/utils/pen";
import type { Sticker } from "@/utils/sticker-types";
import { STICKER_BORDER_WIDTH, STICKER_PACKS } from "@/utils/stickers";

import { GroupedPicker } from "./grouped-picker";

/** Moves the baseline down, as a share of the font size, so that lower-case letters look centred. */
const BASELINE_OFFSET = 0.27;

function StickerImage({ sticker: { width, height, shapes, label, hasBorder } }: { sticker: Sticker }) {
  const margin = STICKER_BORDER_WIDTH;
  return (
    <Svg width="90%" height={66} viewBox={`${-margin} ${-margin} ${width + margin * 2} ${height + margin * 2}`}>
      {hasBorder &&
        shapes.map(({ path }, index) => (
          <Path key={index} d={path} fill="none" stroke={WHITE_INK} strokeWidth={margin * 2} strokeLinejoin="round" />
        ))}
      {shapes.map(({ path, fill, opacity, isEvenOdd }, index) => (
        <Path key={index} d={path} fill={fill} opacity={opacity} fillRule={isEvenOdd ? "evenodd" : "nonzero"} />
      ))}
      {label && (
        <Text
          x={width / 2}
          y={height / 2 + label.fontSize * BASELINE_OFFSET}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES[label.font]}
          fontSize={label.fontSize}
          fill={label.color}
        >
          {label.text}
        </Text>
      )}
    </Svg>
  );
}

export function StickerPicker({ onPick, onClose }: { onPick: (stickerId: string) => void; onClose: () => void }) {
  return (
    <GroupedPicker
      title="Stickers"
      groups={STICKER_PACKS.map(({ name, stickers }) => ({ name, options: stickers }))}
      columnCount={4}
      rowHeight={88}
      renderOption={(sticker) => <StickerImage sticker={sticker} />}
      onPick={({ id }) => onPick(id)}
      onClose={onClose}
    />
  );
}
