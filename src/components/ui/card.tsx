import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/utils/class-names";

export function Card({ className, style, ...props }: ViewProps) {
  return (
    <View
      className={mergeClassNames("overflow-hidden rounded-2xl bg-card", className)}
      style={[{ borderCurve: "continuous" }, style]}
      {...props}
    />
  );
}
