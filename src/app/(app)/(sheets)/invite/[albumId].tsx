import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";
import { InviteSheet } from "@/components/invite/invite-sheet";

export default function InviteRoute() {
  return <AlbumSheetRoute sheet={InviteSheet} />;
}
