import emojiGroups from "unicode-emoji-json/data-by-group.json";

export interface Emoji {
  emoji: string;
  name: string;
}

/** A newer emoji would be an empty box on a friend's older phone. */
const MAX_EMOJI_VERSION = 13;

export const EMOJI_GROUPS: { name: string; emojis: Emoji[] }[] = emojiGroups.map(({ name, emojis }) => ({
  name: name.replace(/ &.*/, ""),
  emojis: emojis.filter((emoji) => Number(emoji.emoji_version) <= MAX_EMOJI_VERSION),
}));
