import type { NativeStackNavigationOptions } from "expo-router";
import type { ComponentType, PropsWithChildren } from "react";

import type { IconName } from "@/utils/icons";

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
}

export interface Navigation {
  /** Inside a tab, the bottom safe-area inset includes whatever the tab bar covers. */
  Tabs: ComponentType<{ tabs: readonly TabDefinition[] }>;
  sheetOptions: NativeStackNavigationOptions;
  SheetFrame: ComponentType<PropsWithChildren>;
}
