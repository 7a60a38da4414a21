import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Skeleton } from "@/components/ui/skeleton";
import { useServices } from "@/hooks/use-services";
import type { LibraryPhoto } from "@/services/replay/library-index";
import { mergeClassNames } from "@/utils/class-names";
import { formatDay, getLocalDay } from "@/utils/local-dates";

import { LibraryImage } from "./library-image";

interface LibraryGridProps {
  photos: readonly LibraryPhoto[];
  columnCount: number;
  /** Turns the cells into checkboxes, numbered in this order. */
  selectedIds?: readonly string[];
  onPressPhoto: (photo: LibraryPhoto, index: number) => void;
  onEndReached: () => void;
}

export function LibraryGrid({ photos, columnCount, selectedIds, onPressPhoto, onEndReached }: LibraryGridProps) {
  const timezone = useServices().getTimezone();
  return (
    // The negative margin cancels the outer half of the cells' padding.
    <View className="-m-px flex-1">
      <FlashList
        data={photos}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        renderItem={({ item, index }) => (
          <PressableScale
            role={selectedIds ? "checkbox" : "button"}
            aria-checked={selectedIds?.includes(item.id)}
            aria-label={`Photo from ${formatDay(getLocalDay(item.takenAt, timezone))}`}
            onPress={() => onPressPhoto(item, index)}
            className="aspect-square p-px"
          >
            <View className="flex-1 bg-card">
              <LibraryImage assetId={item.id} />
              {selectedIds && <SelectionMark selectionIndex={selectedIds.indexOf(item.id)} />}
            </View>
          </PressableScale>
        )}
      />
    </View>
  );
}

function SelectionMark({ selectionIndex }: { selectionIndex: number }) {
  const isSelected = selectionIndex >= 0;
  return (
    <View className={mergeClassNames("absolute inset-0", isSelected && "border-[3px] border-primary bg-black/25")}>
      <View
        className={mergeClassNames(
          "absolute size-6 items-center justify-center rounded-full",
          isSelected ? "top-[3px] right-[3px] bg-primary" : "top-1.5 right-1.5 border-2 border-white bg-black/30",
        )}
      >
        {isSelected && (
          <AppText maxFontSizeMultiplier={1} className="text-[13px] font-bold text-on-primary">
            {selectionIndex + 1}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function LibraryGridSkeleton({ columnCount }: { columnCount: number }) {
  return (
    <View accessible aria-label="Loading photos" aria-busy className="-m-px flex-1 flex-row flex-wrap overflow-hidden">
      <Skeleton className="absolute inset-0" />
      {Array.from({ length: columnCount * 6 }, (_, index) => (
        <View
          key={index}
          className="aspect-square border border-background"
          style={{ width: `${100 / columnCount}%` }}
        />
      ))}
    </View>
  );
}
