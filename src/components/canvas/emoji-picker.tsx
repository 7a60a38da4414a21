import { AppText } from "@/components/ui/app-text";
import { EMOJI_GROUPS } from "@/utils/canvas/emoji";

import { GroupedPicker } from "./grouped-picker";

export function EmojiPicker({ onPick, onClose }: { onPick: (emoji: string) => void; onClose: () => void }) {
  return (
    <GroupedPicker
      title="Emoji"
      groups={EMOJI_GROUPS.map(({ name, emojis }) => ({ name, options: emojis }))}
      columnCount={6}
      rowHeight={56}
      renderOption={({ emoji }) => (
        <AppText allowFontScaling={false} className="text-[34px]">
          {emoji}
        </AppText>
      )}
      onPick={({ emoji }) => onPick(emoji)}
      onClose={onClose}
    />
  );
}
