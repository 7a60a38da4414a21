import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import type { AlbumView } from "@/services/sync/types";

import { AlbumTitleSheet } from "./album-title-sheet";

export function RenameAlbumSheet({ album }: { album: AlbumView }) {
  const { sync } = useAccount();

  async function renameAlbum(title: string) {
    await sync.renameAlbum(album.id, title);
    navigateBack();
  }

  return (
    <AlbumTitleSheet heading="Rename album" submitLabel="Save" initialTitle={album.title} onSubmit={renameAlbum} />
  );
}
