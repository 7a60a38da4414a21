import { useImport } from "@/hooks/use-import";

import { AlbumChooser } from "./album-chooser";
import { LoaderStatus } from "./loader-status";

export function ImportSheet({ assetId }: { assetId: string }) {
  const { loader, importAsset, retryImport } = useImport();
  return (
    <AlbumChooser
      title="Import to an album"
      subtitle="Only this photo leaves your phone."
      isBusy={loader.isBusy}
      footer={
        ["downloading", "failed"].includes(loader.state.status) && (
          <LoaderStatus loader={loader} onRetry={retryImport} />
        )
      }
      onChoose={(resolveAlbumId) => importAsset(assetId, resolveAlbumId)}
    />
  );
}
