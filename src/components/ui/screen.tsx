import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { mergeClassNames } from "@/utils/class-names";

interface ScreenProps extends PropsWithChildren {
  className?: string;
  /** Lets content run under the tab bar or home indicator. Pad the scrolling content with `useBottomPadding`. */
  extendsToBottom?: boolean;
}

/** The space that keeps content clear of the home indicator and, inside a tab, of the tab bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, 12);
}

export function Screen({ children, className, extendsToBottom }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  return (
    <View
      className={mergeClassNames("flex-1 bg-background", className)}
      style={{ paddingTop: top, paddingBottom: extendsToBottom ? 0 : bottomPadding }}
    >
      {children}
    </View>
  );
}
