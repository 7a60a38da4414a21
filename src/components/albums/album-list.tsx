import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { RefreshControl, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ChipGroup } from "@/components/ui/chip-group";
import { useBottomPadding } from "@/components/ui/screen";
import type { AlbumView } from "@/services/sync/types";
import { colors } from "@/utils/colors";
import { getMissingPhotoCount } from "@/utils/grid-layout";

import { AlbumCard } from "./album-card";

const FILTERS = [
  { value: "all", label: "All" },
  { value: "inProgress", label: "In progress" },
  { value: "complete", label: "Complete" },
] as const;

type Filter = (typeof FILTERS)[number]["value"];

function matchesFilter(album: AlbumView, filter: Filter): boolean {
  return filter === "all" || (getMissingPhotoCount(album.photoCount) === 0) === (filter === "complete");
}

interface AlbumListProps {
  albums: readonly AlbumView[];
  header: ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

export function AlbumList({ albums, header, onRefresh }: AlbumListProps) {
  const [filter, setFilter] = useState<Filter>("all");
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = useBottomPadding();

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <>
      <View className="pb-2">
        <ChipGroup label="Filter albums" options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <FlashList
        key={filter}
        data={albums.filter((album) => matchesFilter(album, filter))}
        keyExtractor={(album) => album.id}
        renderItem={({ item }) => <AlbumCard album={item} />}
        // An edited album moves to the top, where it should be visible instead of being inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} tintColor={colors.muted} onRefresh={() => void handleRefresh()} />
        }
        ListHeaderComponent={filter === "all" ? header : null}
        ListEmptyComponent={
          <AppText className="px-8 py-16 text-center text-muted">
            {filter === "complete"
              ? "No full grids yet. Add photos to finish one."
              : "Every grid is full. Tap + to start another."}
          </AppText>
        }
      />
    </>
  );
}
