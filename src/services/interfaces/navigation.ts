import type { NativeStackNavigationOptions } from "expo-router";
import type { ComponentType, PropsWithChildren } from "react";

import type { IconName } from "@/utils/icons";

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
}

export interface Navigation {
  Tabs: ComponentType<{ tabs: readonly TabDefinition[] }>;
  /** Height above the bottom safe-area inset that the tab bar covers. Zero where the bar has its own row. */
  tabBarOverlap: number;
  sheetOptions: NativeStackNavigationOptions;
  SheetFrame: ComponentType<PropsWithChildren>;
}
