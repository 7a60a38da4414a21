import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";

import { AlbumsButton } from "@/components/navigation/albums-button";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { useAlbum } from "@/hooks/use-albums";
import type { AlbumView } from "@/services/sync/types";

/** Shows `sheet` for the album in the route's `albumId`, for as long as the user has that album. */
export function AlbumSheetRoute({ sheet: AlbumSheet }: { sheet: ComponentType<{ album: AlbumView }> }) {
  const { albumId } = useLocalSearchParams<{ albumId: string }>();
  const { album, status } = useAlbum(albumId);
  if (album) {
    return <AlbumSheet album={album} />;
  }
  return status === "loading" ? (
    <Sheet>
      <Skeleton className="h-48 bg-raised" />
    </Sheet>
  ) : (
    <Sheet title="This album isn't available" footer={<AlbumsButton />} />
  );
}
