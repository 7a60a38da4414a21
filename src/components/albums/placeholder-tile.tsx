import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren } from "react";

import { Icon } from "@/components/ui/icon";

/** An empty cell, as wide as its parent. Children replace its plus sign. */
export function PlaceholderTile({ children }: PropsWithChildren) {
  return (
    <LinearGradient
      colors={["#2A2330", "#1F1E23"]}
      start={[0, 0]}
      end={[1, 1]}
      style={{ width: "100%", aspectRatio: 1, alignItems: "center", justifyContent: "center" }}
    >
      {children ?? <Icon name="add" size={26} color="muted" />}
    </LinearGradient>
  );
}
