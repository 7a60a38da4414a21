import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/utils/grid-layout";

/** Pass `onLayout` to a view. `size` is null until the view has been laid out. */
export function useElementSize(): { size: Size | null; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size | null>(null);
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  };
}
