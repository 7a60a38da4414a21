import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";
import { AlbumMenuSheet } from "@/components/albums/album-menu-sheet";

export default function AlbumMenuRoute() {
  return <AlbumSheetRoute sheet={AlbumMenuSheet} />;
}
