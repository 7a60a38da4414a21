import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import type { Person } from "@/services/api/generated";
import { colors, type ColorToken, getMemberColor } from "@/utils/colors";
import { formatNames, getInitial } from "@/utils/text";

import { AppText } from "./app-text";

function AvatarLabel({ text, size, color }: { text: string; size: number; color: string }) {
  return (
    <AppText
      allowFontScaling={false}
      className="font-bold"
      style={{ fontSize: size * (text.length > 1 ? 0.4 : 0.46), color }}
    >
      {text}
    </AppText>
  );
}

/** The person's initial on their colour. Their picture covers it once loaded and leaves a ring of the colour. */
export function Avatar({ person, size = 28 }: { person: Person; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: getMemberColor(person.colorIndex) }}
    >
      <AvatarLabel text={getInitial(person.displayName)} size={size} color={colors.background} />
      {person.avatarUrl && (
        <Image source={person.avatarUrl} style={[StyleSheet.absoluteFill, { margin: 2, borderRadius: size }]} />
      )}
    </View>
  );
}

interface AvatarStackProps {
  people: readonly Person[];
  size?: number;
  maxCount?: number;
  /** The surface under the stack, which separates the avatars. */
  surface?: ColorToken;
}

export function AvatarStack({ people, size = 26, maxCount = 4, surface = "background" }: AvatarStackProps) {
  const visiblePeople = people.length > maxCount ? people.slice(0, maxCount - 1) : people;
  const hiddenCount = people.length - visiblePeople.length;
  const outlineStyle = { marginLeft: -8, padding: 2, borderRadius: size, backgroundColor: colors[surface] };
  return (
    <View
      accessible
      role="img"
      aria-label={formatNames(people.map((person) => person.displayName))}
      className="flex-row pl-1.5"
    >
      {visiblePeople.map((person) => (
        <View key={person.id} style={outlineStyle}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={outlineStyle}>
          <View className="items-center justify-center rounded-full bg-border" style={{ width: size, height: size }}>
            <AvatarLabel text={`+${hiddenCount}`} size={size} color={colors.foreground} />
          </View>
        </View>
      )}
    </View>
  );
}
