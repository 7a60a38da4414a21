import { NativeTabs } from "expo-router/native-tabs";
import { Fragment } from "react";
import { Platform } from "react-native";

import type { Navigation, TabDefinition } from "@/services/interfaces/navigation";
import { colors, getTint } from "@/utils/colors";
import { icons } from "@/utils/icons";

function Tabs({ tabs }: { tabs: readonly TabDefinition[] }) {
  return (
    <NativeTabs
      tintColor={colors.primary}
      indicatorColor={getTint("primary")}
      backgroundColor={Platform.select({ android: colors.card })}
      labelVisibilityMode="labeled"
    >
      {tabs.map(({ routeName, label, icon }) => (
        // Screens pad themselves by the safe area, so iOS must not inset their scroll views a second time.
        <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets={Platform.OS === "ios"}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={icons[icon].sf} md={icons[icon].material} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

export const deviceNavigation: Navigation = {
  Tabs,
  SheetFrame: Fragment,
  sheetOptions: {
    presentation: "formSheet",
    sheetAllowedDetents: "fitToContents",
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
    contentStyle: { backgroundColor: colors.card },
  },
};
