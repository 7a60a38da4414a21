import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/hooks/use-services";

import { AppText } from "./app-text";
import { useBottomPadding } from "./screen";

interface SheetProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** The content of a route under `(sheets)`. As tall as its content, up to the screen's height, and then it scrolls. */
export function Sheet(props: SheetProps) {
  const { SheetFrame } = useServices().navigation;
  return (
    <SheetFrame>
      <SheetContent {...props} />
    </SheetFrame>
  );
}

/** Reads the safe area inside the frame, which can change it. */
function SheetContent({ title, subtitle, footer, children }: SheetProps) {
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - 48;
  const paddingBottom = useBottomPadding();
  return (
    <View className="bg-card pt-7" style={{ maxHeight }}>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        className="shrink grow-0"
        contentContainerClassName="gap-4 px-4"
        contentContainerStyle={footer ? undefined : { paddingBottom }}
      >
        {title && (
          <View className="gap-1 px-3">
            <AppText variant="heading" className="text-center">
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="detail" className="text-center text-muted">
                {subtitle}
              </AppText>
            )}
          </View>
        )}
        {children}
      </ScrollView>
      {footer && (
        <View className="gap-1 px-4 pt-4" style={{ paddingBottom }}>
          {footer}
        </View>
      )}
    </View>
  );
}
