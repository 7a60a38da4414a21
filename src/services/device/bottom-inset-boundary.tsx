import type { PropsWithChildren } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** When a native container has already applied the bottom inset, `children` read it as 0 and do not pad twice. */
export function BottomInsetBoundary({ isInsetApplied, children }: PropsWithChildren<{ isInsetApplied: boolean }>) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={isInsetApplied ? { ...insets, bottom: 0 } : insets}>{children}</SafeAreaInsetsContext>
  );
}
