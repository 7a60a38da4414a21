import { LinearGradient } from "expo-linear-gradient";
import type { Href } from "expo-router";
import { TabList, Tabs as HeadlessTabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from "expo-router/ui";
import type { PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { navigateBack } from "@/hooks/navigate-back";
import type { Navigation, TabDefinition } from "@/services/interfaces/navigation";
import { colors } from "@/utils/colors";

const TAB_BAR_HEIGHT = 62;

function TabButton({ tab, isFocused, onPress }: TabTriggerSlotProps & { tab: TabDefinition }) {
  const color = isFocused ? "primary" : "foreground";
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      style={[styles.tab, isFocused && styles.focusedTab]}
    >
      <Icon name={tab.icon} size={24} color={color} />
      <AppText style={{ fontSize: 11, fontWeight: "600", color: colors[color] }}>{tab.label}</AppText>
    </Pressable>
  );
}

/** A look-alike of the floating iOS tab bar, which is part of its screens' bottom safe area. */
function Tabs({ tabs }: { tabs: readonly TabDefinition[] }) {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom - 12, 8);
  return (
    <HeadlessTabs>
      <SafeAreaInsetsContext value={{ ...insets, bottom: bottom + TAB_BAR_HEIGHT }}>
        <TabSlot style={{ flex: 1 }} />
      </SafeAreaInsetsContext>
      <LinearGradient
        colors={["transparent", colors.background]}
        locations={[0, 0.7]}
        style={[styles.edgeFade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <TabList role="tablist" style={[styles.tabBar, { bottom }]}>
        {tabs.map((tab) => (
          <TabTrigger
            key={tab.routeName}
            name={tab.routeName}
            href={`/${tab.routeName.replace("index", "")}` as Href}
            asChild
          >
            <TabButton tab={tab} />
          </TabTrigger>
        ))}
      </TabList>
    </HeadlessTabs>
  );
}

function SheetFrame({ children }: PropsWithChildren) {
  return (
    <View style={styles.backdrop}>
      <Pressable role="button" aria-label="Dismiss sheet" style={{ flex: 1 }} onPress={navigateBack} />
      <View role="dialog" style={styles.sheet}>
        {children}
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

export const previewNavigation: Navigation = {
  Tabs,
  SheetFrame,
  sheetOptions: { presentation: "transparentModal", contentStyle: { backgroundColor: "transparent" } },
};

// Tailwind generates classes only for src/, so the dev entry's views use style objects.
const styles = StyleSheet.create({
  tabBar: {
    position: "absolute",
    left: 16,
    right: 16,
    height: TAB_BAR_HEIGHT,
    padding: 4,
    borderRadius: 99,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: "#232325",
  },
  edgeFade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, borderRadius: 99 },
  focusedTab: { backgroundColor: colors.border },
  backdrop: { flex: 1, backgroundColor: "#00000099" },
  sheet: { overflow: "hidden", borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  grabber: {
    position: "absolute",
    top: 8,
    alignSelf: "center",
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: "#FFFFFF40",
  },
});
