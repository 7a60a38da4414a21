import { NativeTabs } from "expo-router/native-tabs";
import { Platform } from "react-native";

import type { Navigation, TabDefinition } from "@/services/interfaces/navigation";
import { colors, getTint } from "@/utils/colors";
import { icons } from "@/utils/icons";

import { BottomInsetBoundary } from "./bottom-inset-boundary";
import { SheetFrame } from "./sheet-frame";

function Tabs({ tabs }: { tabs: readonly TabDefinition[] }) {
  return (
    // Android lays a tab out above the tab bar, which already clears the system's navigation bar.
    <BottomInsetBoundary isInsetApplied={Platform.OS === "android"}>
      <NativeTabs
        tintColor={colors.primary}
        indicatorColor={getTint("primary")}
        backgroundColor={Platform.select({ android: colors.card })}
        labelVisibilityMode="labeled"
        // iOS 18 finds no scroll view below a screen's header, and would leave the bar transparent over the list.
        disableTransparentOnScrollEdge
      >
        {tabs.map(({ routeName, label, icon }) => (
          // Screens pad themselves by the safe area, so iOS must not inset their scroll views a second time.
          <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets={Platform.OS === "ios"}>
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
            <NativeTabs.Trigger.Icon sf={icons[icon].sf} md={icons[icon].material} />
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </BottomInsetBoundary>
  );
}

export const deviceNavigation: Navigation = {
  Tabs,
  SheetFrame,
  sheetOptions: {
    presentation: "formSheet",
    sheetAllowedDetents: "fitToContents",
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
    contentStyle: { backgroundColor: colors.card },
  },
};
