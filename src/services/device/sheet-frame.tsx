import type { PropsWithChildren } from "react";
import { Platform, View } from "react-native";

import { BottomInsetBoundary } from "./bottom-inset-boundary";

/**
 * On iOS, react-native-screens overwrites the frame of a scroll view that is a direct child of a form sheet, or that
 * it reaches through first children. That collapses the content or moves it under the footer. The two views here are
 * exempt from view flattening and end both searches.
 */
export function SheetFrame({ children }: PropsWithChildren) {
  return (
    <View collapsable={false}>
      <View collapsable={false} />
      {/* iOS adds the bottom inset to the height of the content. */}
      <BottomInsetBoundary isInsetApplied={Platform.OS === "ios"}>{children}</BottomInsetBoundary>
    </View>
  );
}
