import { AlbumMenuSheet } from "@/components/albums/album-menu-sheet";
import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";

export default function AlbumMenuRoute() {
  return <AlbumSheetRoute sheet={AlbumMenuSheet} />;
}
