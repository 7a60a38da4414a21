import { router } from "expo-router";
import { useRef } from "react";

import { importPhoto } from "@/services/replay/replay-album";

import { useAccount } from "./use-account";
import { type OriginalLoader, useOriginalLoader } from "./use-original-loader";

interface AssetImporter {
  loader: OriginalLoader;
  /** On success the canvas replaces the current screen. */
  importAsset: (assetId: string, resolveAlbumId: () => Promise<string>) => void;
  retryImport: () => void;
}

export function useImport(): AssetImporter {
  const account = useAccount();
  const loader = useOriginalLoader();
  const lastArguments = useRef<Parameters<AssetImporter["importAsset"]>>(null);

  const importAsset: AssetImporter["importAsset"] = (assetId, resolveAlbumId) => {
    lastArguments.current = [assetId, resolveAlbumId];
    void loader.loadOriginals(
      [assetId],
      ([sourceUri = ""]) => importPhoto(account, sourceUri, resolveAlbumId),
      (photoId) => router.replace(`/photos/${photoId}`),
    );
  };

  return { loader, importAsset, retryImport: () => lastArguments.current && importAsset(...lastArguments.current) };
}
