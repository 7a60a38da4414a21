import { useEffect, useRef, useState } from "react";

import { getErrorCode } from "@/services/api/errors";
import { runInBackground } from "@/services/background-task";
import { loadOriginalUri } from "@/services/replay/originals";

import { useReplayStorage } from "./use-replay-storage";
import { useServices } from "./use-services";

type LoaderState = { status: "idle" | "preparing" | "downloading" } | { status: "failed"; error: unknown };

export interface OriginalLoader {
  state: LoaderState;
  isBusy: boolean;
  /**
   * Loads the originals and passes their URIs to `consumeUris`, whose failure also ends up in `state`.
   * Does nothing while another load is running. After `cancelLoad` or an unmount, no further callback is called.
   */
  loadOriginals: <Result>(
    assetIds: readonly string[],
    consumeUris: (uris: string[]) => Promise<Result>,
    onSuccess: (result: Result) => void,
  ) => Promise<void>;
  /** Also clears a failure. */
  cancelLoad: () => void;
}

export function useOriginalLoader(): OriginalLoader {
  const { photoLibrary } = useServices();
  const { getStorage, invalidateQueries } = useReplayStorage();
  const [state, setState] = useState<LoaderState>({ status: "idle" });
  const activeLoad = useRef<symbol | null>(null);

  useEffect(
    () => () => {
      activeLoad.current = null;
    },
    [],
  );

  async function removeFromIndex(assetId: string): Promise<void> {
    const { index } = await getStorage();
    await index.deletePhotos([assetId]);
    await invalidateQueries();
  }

  const loadOriginals: OriginalLoader["loadOriginals"] = async (assetIds, consumeUris, onSuccess) => {
    if (activeLoad.current) {
      return;
    }
    const load = Symbol("load");
    activeLoad.current = load;
    const isActive = () => activeLoad.current === load;
    const reportState = (newState: LoaderState) => isActive() && setState(newState);

    async function runLoad(): Promise<void> {
      const uris: string[] = [];
      for (const assetId of assetIds) {
        const loading = loadOriginalUri(photoLibrary, assetId, () => reportState({ status: "downloading" }));
        loading.catch((error) => getErrorCode(error) === "asset_missing" && runInBackground(removeFromIndex(assetId)));
        uris.push(await loading);
        if (!isActive()) {
          return;
        }
      }
      reportState({ status: "preparing" });
      const result = await consumeUris(uris);
      if (isActive()) {
        onSuccess(result);
      }
    }

    reportState({ status: "preparing" });
    await runLoad().then(
      () => reportState({ status: "idle" }),
      (error: unknown) => reportState({ status: "failed", error }),
    );
    if (isActive()) {
      activeLoad.current = null;
    }
  };

  function cancelLoad(): void {
    activeLoad.current = null;
    setState({ status: "idle" });
  }

  return { state, isBusy: state.status === "preparing" || state.status === "downloading", loadOriginals, cancelLoad };
}
