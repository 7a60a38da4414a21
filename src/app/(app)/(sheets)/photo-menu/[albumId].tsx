import { PhotoMenuSheet } from "@/components/album-editor/photo-menu-sheet";
import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";

export default function PhotoMenuRoute() {
  return <AlbumSheetRoute sheet={PhotoMenuSheet} />;
}
