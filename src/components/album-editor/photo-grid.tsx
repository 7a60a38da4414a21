import { router } from "expo-router";
import { useWindowDimensions, View, type ViewStyle } from "react-native";

import { PlaceholderTile } from "@/components/albums/placeholder-tile";
import { AppText } from "@/components/ui/app-text";
import { TintedIcon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useAlbumDoodles } from "@/hooks/use-doodles";
import { useElementSize } from "@/hooks/use-element-size";
import { useOpenAddSheet } from "@/hooks/use-open-add-sheet";
import type { Viewer } from "@/services/api/generated";
import type { AlbumView, DoodleView, PhotoView } from "@/services/sync/types";
import { getViewingPeople } from "@/utils/album-people";
import { findCellIndex, fitSize, getGridLayout, getLayoutSize, type Rect, type Size } from "@/utils/grid-layout";

import { Celebration } from "./celebration";
import { DraggableCell } from "./draggable-cell";
import { PhotoCell } from "./photo-cell";

const CELL_GAP = 3;
const GRID_RADIUS = 16;
/** The stacked layouts are taller than wide, and shrink so that the whole grid is visible at once. */
const MAX_HEIGHT_FRACTION = 0.52;
const LARGE_CELL_WIDTH = 220;
const NO_ITEMS: readonly DoodleView[] = [];

function FirstPhotoPrompt() {
  return (
    <View className="max-w-72 items-center gap-1 px-6">
      <TintedIcon name="addPhoto" size={64} />
      <AppText variant="label" maxFontSizeMultiplier={1.4} className="pt-3 text-center">
        Add the first photo
      </AppText>
      <AppText variant="detail" maxFontSizeMultiplier={1.4} className="text-center text-secondary">
        The grid grows as you and your friends add more.
      </AppText>
    </View>
  );
}

/** Rounds the corners that `cell` shares with the grid. */
function getCornerRadii(cell: Rect, gridSize: Size): ViewStyle {
  const [isTop, isLeft] = [cell.y === 0, cell.x === 0];
  const isBottom = cell.y + cell.height > gridSize.height - CELL_GAP;
  const isRight = cell.x + cell.width > gridSize.width - CELL_GAP;
  return {
    borderTopLeftRadius: isTop && isLeft ? GRID_RADIUS : 0,
    borderTopRightRadius: isTop && isRight ? GRID_RADIUS : 0,
    borderBottomLeftRadius: isBottom && isLeft ? GRID_RADIUS : 0,
    borderBottomRightRadius: isBottom && isRight ? GRID_RADIUS : 0,
  };
}

export function PhotoGrid({ album, viewers }: { album: AlbumView; viewers: readonly Viewer[] }) {
  const { sync } = useAccount();
  const { itemsByPhotoId, isLoaded } = useAlbumDoodles(album.id);
  const { size, onLayout } = useElementSize();
  const windowSize = useWindowDimensions();
  const openAddSheet = useOpenAddSheet(album);
  const swapPhotos = useAction(([photo, otherPhoto]: [PhotoView, PhotoView]) =>
    sync.swapPhotos(album.id, photo.id, otherPhoto.id),
  );

  const layoutSize = getLayoutSize(album.photoCount);
  const maxWidth = size?.width ?? 0;
  const { width } = fitSize(getGridLayout(layoutSize, 1, 0), {
    width: maxWidth,
    height: Math.max(windowSize.height * MAX_HEIGHT_FRACTION, maxWidth),
  });
  const { cells, height } = getGridLayout(layoutSize, width, CELL_GAP);
  const findPhoto = (cellIndex: number) => album.photos.find((photo) => photo.cellIndex === cellIndex);

  function renderCell(cell: Rect, cellIndex: number) {
    const photo = findPhoto(cellIndex);
    if (!photo) {
      return (
        <PressableScale
          key={cellIndex}
          aria-label={`Add a photo to cell ${cellIndex + 1}`}
          onPress={() => openAddSheet(cellIndex)}
          className="absolute"
          style={{ left: cell.x, top: cell.y, width: cell.width }}
        >
          <PlaceholderTile>{album.photoCount === 0 ? <FirstPhotoPrompt /> : null}</PlaceholderTile>
        </PressableScale>
      );
    }
    const openMenu = () =>
      router.push({ pathname: "/photo-menu/[albumId]", params: { albumId: album.id, photoId: photo.id } });
    const handleDrop = (x: number, y: number) => {
      const otherPhoto = findPhoto(findCellIndex(cells, x, y));
      if (otherPhoto && otherPhoto !== photo && !album.isReadOnly) {
        swapPhotos.mutate([photo, otherPhoto]);
      }
    };
    return (
      <DraggableCell key={photo.id} cell={cell} onDrop={handleDrop} onLongPress={openMenu}>
        <PhotoCell
          photo={photo}
          items={isLoaded ? (itemsByPhotoId.get(photo.id) ?? NO_ITEMS) : null}
          isLarge={cell.width > LARGE_CELL_WIDTH}
          viewingPeople={getViewingPeople(
            album,
            viewers.filter((viewer) => viewer.photoId === photo.id),
          )}
          outlineStyle={getCornerRadii(cell, { width, height })}
          onOpenMenu={openMenu}
        />
      </DraggableCell>
    );
  }

  return (
    <View testID="photo-grid" onLayout={onLayout} className="items-center">
      {size && (
        <View className="overflow-hidden" style={{ width, height, borderRadius: GRID_RADIUS }}>
          {cells.map(renderCell)}
          <Celebration photoCount={album.photoCount} />
        </View>
      )}
    </View>
  );
}
