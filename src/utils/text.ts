import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Splits into user-perceived characters, so that an emoji or an accented letter stays whole. */
export function splitCharacters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function getInitial(name: string): string {
  return splitCharacters(name.trim())[0]?.toUpperCase() ?? "?";
}

/** "Mia", "Mia and Jun", "Mia, Jun and Sam", then "Mia, Jun and 3 others". */
export function formatNames(names: readonly string[]): string {
  const parts = names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} others`] : names;
  return parts.length < 2 ? parts.join("") : `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}`;
}

/** Formats a count with a regular English noun: "1 photo", "1,200 photos". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}
