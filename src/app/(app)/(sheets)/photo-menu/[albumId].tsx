import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";
import { PhotoMenuSheet } from "@/components/album-editor/photo-menu-sheet";

export default function PhotoMenuRoute() {
  return <AlbumSheetRoute sheet={PhotoMenuSheet} />;
}
