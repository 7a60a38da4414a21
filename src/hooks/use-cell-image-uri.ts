import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { runInBackground } from "@/services/background-task";
import {
  createCellFingerprint,
  getCellImageCache,
  isCellImageValid,
} from "@/services/rendered-images/cell-image-cache";
import type { DoodleView, PhotoView } from "@/services/sync/types";

import { useAccount, useSyncValue } from "./use-account";
import { useServices } from "./use-services";

const DEBOUNCE_MS = 200;

/**
 * The URI of the photo's square crop with its doodles, or null when the caller should show the plain thumbnail.
 * With `items` null, nothing is rendered and the result is the last render on this phone.
 */
export function useCellImageUri(
  photo: PhotoView,
  items: readonly DoodleView[] | null,
  { isLarge = false }: { isLarge?: boolean } = {},
): string | null {
  const services = useServices();
  const cache = getCellImageCache(services, useAccount());
  const isFocused = useIsFocused();
  const isOffline = useSyncValue((sync) => sync.getState().isOffline);
  const isCacheLoaded = useStore(cache.store, (images) => images !== null);
  const image = useStore(cache.store, (images) => images?.get(photo.id));

  const cell = items && (items.length > 0 || isLarge) ? { ...photo, items, isLarge } : null;
  const isObsolete = image !== undefined && items !== null && (cell === null || !isCellImageValid(image, items));
  const fingerprint = cell && isFocused && isCacheLoaded ? createCellFingerprint(cell) : null;
  const pendingFingerprint = fingerprint === image?.fingerprint && !isObsolete ? null : fingerprint;

  const renderCell = useEffectEvent(async (signal: AbortSignal) => {
    try {
      await (cell && cache.renderCell(cell, signal));
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    }
  });

  useEffect(() => {
    if (isObsolete) {
      runInBackground(cache.deleteImage(image));
    }
  }, [cache, image, isObsolete]);

  // `isOffline` is a dependency so that a render whose download failed is repeated on reconnect.
  useEffect(() => {
    if (pendingFingerprint === null) {
      return undefined;
    }
    const controller = new AbortController();
    const timeout = setTimeout(() => runInBackground(renderCell(controller.signal)), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [pendingFingerprint, isOffline]);

  return image && !isObsolete ? services.files.getUri(image.path) : null;
}
