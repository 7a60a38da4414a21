import { AlbumSheetRoute } from "@/components/albums/album-sheet-route";
import { MembersSheet } from "@/components/members/members-sheet";

export default function MembersRoute() {
  return <AlbumSheetRoute sheet={MembersSheet} />;
}
