import { router } from "expo-router";

import { useAccount } from "@/hooks/use-account";

import { AlbumTitleSheet } from "./album-title-sheet";

export function NewAlbumSheet() {
  const { sync } = useAccount();
  return (
    <AlbumTitleSheet
      heading="New album"
      submitLabel="Create"
      onSubmit={async (title) => router.replace(`/albums/${await sync.createAlbum(title)}`)}
    />
  );
}
