import { AppError } from "@/services/api/errors";
import type { DoodleData } from "@/services/api/types";

import type { SyncContext } from "./context";
import { isDoodleEntry } from "./operations";
import { enqueueOperations } from "./outbox";
import { requirePhoto } from "./photo-actions";

/** The server closes the socket on a message over 256 KB, which would block every later operation. */
const MAX_DATA_BYTE_COUNT = 255 * 1024;

interface DoodleTarget {
  photoId: string;
  itemId: string;
}

export interface DoodleActions {
  /** `itemId` must be new: a deleted ID stays deleted. */
  addDoodle(doodle: DoodleTarget & { data: DoodleData }): Promise<void>;
  updateDoodle(doodle: DoodleTarget & { data: DoodleData }): Promise<void>;
  deleteDoodle(doodle: DoodleTarget): Promise<void>;
}

export function createDoodleActions(context: SyncContext): DoodleActions {
  function resolveTarget({ photoId, itemId }: DoodleTarget): DoodleTarget & { albumId: string | null } {
    return { albumId: requirePhoto(context, photoId).album?.id ?? null, photoId, itemId };
  }

  return {
    addDoodle: async ({ data, ...target }) =>
      enqueueOperations(context, [{ kind: "addDoodle", ...resolveTarget(target), data: validateSize(data) }]),
    updateDoodle: async ({ data, ...target }) =>
      enqueueOperations(context, [{ kind: "updateDoodle", ...resolveTarget(target), data: validateSize(data) }]),
    async deleteDoodle(target) {
      // Otherwise a later retry would bring the deleted item back.
      const refusedEntries = context.store
        .getState()
        .outbox.filter((entry) => isDoodleEntry(entry) && entry.itemId === target.itemId && entry.refusalCode !== null);
      await enqueueOperations(context, [{ kind: "deleteDoodle", ...resolveTarget(target) }], refusedEntries);
    },
  };
}

function validateSize(data: DoodleData): DoodleData {
  const byteCount = new TextEncoder().encode(JSON.stringify(data)).length;
  if (byteCount > MAX_DATA_BYTE_COUNT) {
    throw new AppError("doodle_too_large", `data has byteCount=${byteCount}, limit ${MAX_DATA_BYTE_COUNT}`);
  }
  return data;
}
