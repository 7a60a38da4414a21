import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { useIsShortScreen } from "@/components/ui/screen-size";
import { type Library, useLibraryPhotos, useMonthVisit } from "@/hooks/use-library";
import { findMonthIndex } from "@/utils/dial";
import type { Month } from "@/utils/local-dates";

import { DailyCardView } from "./daily-card-view";
import { LibraryGrid, LibraryGridSkeleton } from "./library-grid";
import { MonthDial } from "./month-dial";

/** A month with at most this many photos shows them in one column fewer. */
const SPARSE_PHOTO_COUNT = 4;

/** The card, one month's photos and the dial, for a library that is loading or ready. */
export function MonthBrowser({ library }: { library: Library }) {
  const { months, isComplete, hasScanFailed, rescanLibrary } = library;
  const isCompact = useIsShortScreen();
  const columnCount = isCompact ? 4 : 3;
  // Null follows the newest month.
  const [selectedMonth, setSelectedMonth] = useState<Month | null>(null);
  const selectedIndex = selectedMonth ? findMonthIndex(months, selectedMonth) : 0;
  const month = months[selectedIndex]?.month;

  return (
    <>
      <View className={isCompact ? "flex-1 gap-2 px-4 pb-1.5" : "flex-1 gap-3 px-4 pb-2"}>
        {hasScanFailed && (
          <Banner
            icon="error"
            color="warning"
            message="Some photos may be missing."
            action={{ label: "Retry", onPress: rescanLibrary }}
          />
        )}
        {(isComplete || !hasScanFailed) && <DailyCardView isIndexComplete={isComplete} isCompact={isCompact} />}
        <Card className="flex-1 bg-background">
          {month ? (
            <MonthPhotos month={month} columnCount={columnCount} />
          ) : (
            <LibraryGridSkeleton columnCount={columnCount} />
          )}
        </Card>
      </View>
      {month && (
        <MonthDial
          months={months}
          selectedIndex={selectedIndex}
          isComplete={isComplete}
          isCompact={isCompact}
          onSelect={setSelectedMonth}
        />
      )}
    </>
  );
}

function MonthPhotos({ month, columnCount }: { month: Month; columnCount: number }) {
  const { page, loadMore } = useLibraryPhotos(month);
  useMonthVisit(month);
  if (!page) {
    return <LibraryGridSkeleton columnCount={columnCount} />;
  }
  return (
    <LibraryGrid
      // Each month starts scrolled to the top.
      key={page.month}
      photos={page.photos}
      columnCount={page.photos.length <= SPARSE_PHOTO_COUNT ? columnCount - 1 : columnCount}
      onPressPhoto={(_photo, index) => router.push(`/camera-roll/${page.month}?index=${index}`)}
      onEndReached={loadMore}
    />
  );
}
