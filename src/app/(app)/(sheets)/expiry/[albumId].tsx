import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";
import { ExpirySheet } from "@/components/albums/expiry-sheet";

export default function ExpiryRoute() {
  return <AlbumSheetRoute sheet={ExpirySheet} />;
}
