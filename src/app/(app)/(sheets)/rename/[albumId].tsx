import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";
import { RenameAlbumSheet } from "@/components/albums/rename-album-sheet";

export default function RenameAlbumRoute() {
  return <AlbumSheetRoute sheet={RenameAlbumSheet} />;
}
