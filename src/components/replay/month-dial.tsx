import { useEffect, useRef, useState } from "react";
import { type AccessibilityActionEvent, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/ui/app-text";
import { useBottomPadding } from "@/components/ui/screen";
import { type DialPhase, useDialGesture } from "@/hooks/use-dial-gesture";
import { useServices } from "@/hooks/use-services";
import type { MonthSummary } from "@/services/replay/library-index";
import { findMonthIndex } from "@/utils/dial";
import { formatMonth, type Month } from "@/utils/local-dates";
import { formatCount } from "@/utils/text";

import { DialFace } from "./dial-face";

/** During a drag, the grid follows once the finger has stayed on a month for this long. */
const DRAG_DEBOUNCE_MS = 140;

const ACCESSIBILITY_ACTIONS = [
  { name: "increment" },
  { name: "decrement" },
  { name: "previousYear", label: "One year earlier" },
  { name: "nextYear", label: "One year later" },
];

interface MonthDialProps {
  /** Newest first, and not empty. */
  months: readonly MonthSummary[];
  selectedIndex: number;
  /** False while months and counts are still being found. */
  isComplete: boolean;
  isCompact: boolean;
  onSelect: (month: Month) => void;
}

export function MonthDial({ months, selectedIndex, isComplete, isCompact, onSelect }: MonthDialProps) {
  const { feedback } = useServices();
  const { width } = useWindowDimensions();
  const bottomPadding = useBottomPadding();
  // The month at the top while the dial moves. Null at rest.
  const [movingIndex, setMovingIndex] = useState<number | null>(null);
  const centerIndex = movingIndex ?? selectedIndex;
  const debounceTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const geometry = { centerX: width / 2, radius: Math.max(width * 0.74, 260) };

  function selectIndex(index: number): void {
    const summary = months[index];
    if (summary) {
      onSelect(summary.month);
    }
  }

  function cancelDebounce(): void {
    clearTimeout(debounceTimeout.current);
  }

  function handleIndexChange(index: number, currentPhase: DialPhase): void {
    setMovingIndex(currentPhase === "resting" ? null : index);
    cancelDebounce();
    if (currentPhase !== "resting") {
      feedback.playHaptic("tick");
    }
    if (currentPhase === "dragging") {
      debounceTimeout.current = setTimeout(() => selectIndex(index), DRAG_DEBOUNCE_MS);
    }
  }

  const { gesture, position, phase } = useDialGesture({
    geometry,
    monthCount: months.length,
    initialIndex: selectedIndex,
    onIndexChange: handleIndexChange,
    onRelease: cancelDebounce,
    onSettle(index) {
      setMovingIndex(null);
      selectIndex(index);
    },
  });

  // The selection also moves without a touch: by a screen reader, or when a scan adds or removes a newer month.
  useEffect(() => {
    if (phase.get() === "resting") {
      position.set(selectedIndex);
    }
  }, [selectedIndex, phase, position]);

  const summary = months[centerIndex] ?? months[selectedIndex];
  if (!summary) {
    return null;
  }
  const { month, photoCount } = summary;
  const countText = isComplete ? formatCount(photoCount, "photo") : "Finding photos…";

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const findYearIndex = (yearCount: number) =>
      findMonthIndex(months, `${Number(month.slice(0, 4)) + yearCount}${month.slice(4)}`);
    const indexes: Record<string, number> = {
      increment: selectedIndex - 1,
      decrement: selectedIndex + 1,
      previousYear: findYearIndex(-1),
      nextYear: Math.min(findYearIndex(1), Math.max(selectedIndex - 1, 0)),
    };
    selectIndex(indexes[actionName] ?? selectedIndex);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Month"
        aria-valuetext={`${formatMonth(month)}, ${countText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        className="items-center overflow-hidden"
        style={{ height: (isCompact ? 104 : 122) + bottomPadding }}
      >
        <DialFace geometry={geometry} months={months} position={position} centerIndex={centerIndex} />
        <View className="pointer-events-none items-center" style={{ marginTop: isCompact ? 60 : 66 }}>
          <AppText
            className={isCompact ? "text-[17px] font-bold" : "text-heading font-bold tracking-tight"}
            maxFontSizeMultiplier={1.1}
          >
            {formatMonth(month)}
          </AppText>
          <AppText className="text-[13px] text-muted" maxFontSizeMultiplier={1.1}>
            {countText}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}
