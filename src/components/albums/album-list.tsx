import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { RefreshControl, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ChipGroup } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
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

function EmptyFilterState({ filter, onChangeFilter }: { filter: Filter; onChangeFilter: (filter: Filter) => void }) {
  return filter === "complete" ? (
    <EmptyState icon="albums" title="No full grids yet" message="Add photos to finish one.">
      <Button label="Show in progress" variant="secondary" onPress={() => onChangeFilter("inProgress")} />
    </EmptyState>
  ) : (
    <EmptyState icon="check" title="Every grid is full">
      <Button label="New album" icon="add" variant="secondary" onPress={() => router.push("/new-album")} />
    </EmptyState>
  );
}

interface AlbumListProps {
  albums: readonly AlbumView[];
  header: ReactElement | null;
  onRefresh: () => Promise<unknown>;
}

export function AlbumList({ albums, header, onRefresh }: AlbumListProps) {
  const [filter, setFilter] = useState<Filter>("all");
  const [isRefreshing, setIsRefreshing] = useState(false);
  const filteredAlbums = albums.filter((album) => matchesFilter(album, filter));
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
      {filteredAlbums.length === 0 ? (
        <View className="flex-1" style={{ paddingBottom }}>
          <EmptyFilterState filter={filter} onChangeFilter={setFilter} />
        </View>
      ) : (
        <FlashList
          key={filter}
          data={filteredAlbums}
          keyExtractor={(album) => album.id}
          renderItem={({ item }) => <AlbumCard album={item} />}
          // An edited album moves to the top, where it should be visible instead of being inserted above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          refreshControl={
            <RefreshControl refreshing={isRefreshing} tintColor={colors.muted} onRefresh={() => void handleRefresh()} />
          }
          ListHeaderComponent={filter === "all" ? header : null}
        />
      )}
    </>
  );
}
