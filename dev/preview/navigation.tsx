import type { Href } from "expo-router";
import { TabList, Tabs as HeadlessTabs, TabSlot, TabTrigger, type TabTriggerSlotProps } from "expo-router/ui";
import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { navigateBack } from "@/hooks/navigate-back";
import type { Navigation, TabDefinition } from "@/services/interfaces/navigation";
import { mergeClassNames } from "@/utils/class-names";

const TAB_BAR_HEIGHT = 62;

function TabButton({ tab, isFocused, onPress }: TabTriggerSlotProps & { tab: TabDefinition }) {
  return (
    <Pressable
      role="tab"
      aria-selected={isFocused}
      onPress={onPress}
      className={mergeClassNames("flex-1 items-center justify-center gap-0.5 rounded-full", isFocused && "bg-border")}
    >
      <Icon name={tab.icon} size={24} color={isFocused ? "primary" : "foreground"} />
      <AppText className={mergeClassNames("text-[11px] font-semibold", isFocused && "text-primary")}>
        {tab.label}
      </AppText>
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
      <TabList asChild>
        <View
          role="tablist"
          className="absolute inset-x-4 rounded-full border border-border bg-[#232325] p-1"
          style={{ bottom, height: TAB_BAR_HEIGHT }}
        >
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
        </View>
      </TabList>
    </HeadlessTabs>
  );
}

function SheetFrame({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 bg-black/60">
      <Pressable role="button" aria-label="Dismiss sheet" className="flex-1" onPress={navigateBack} />
      <View role="dialog" className="overflow-hidden rounded-t-[28px]">
        {children}
        <View className="absolute top-2 h-[5px] w-9 self-center rounded-full bg-white/25" />
      </View>
    </View>
  );
}

export const previewNavigation: Navigation = {
  Tabs,
  SheetFrame,
  sheetOptions: { presentation: "transparentModal", contentStyle: { backgroundColor: "transparent" } },
};
