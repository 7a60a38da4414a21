import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";

/** The large title at the top of a tab. Children are its round actions. */
export function TabHeader({ title, subtitle, children }: PropsWithChildren<{ title: string; subtitle: string }>) {
  return (
    <View className="gap-0.5 px-4 pt-2 pb-3">
      <View className="min-h-11 flex-row items-center gap-2">
        <AppText variant="largeTitle" className="flex-1" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {children}
      </View>
      <AppText className="text-secondary" maxFontSizeMultiplier={1.3}>
        {subtitle}
      </AppText>
    </View>
  );
}
