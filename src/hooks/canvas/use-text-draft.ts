import { useEffect, useEffectEvent } from "react";

import { useAccount } from "@/hooks/use-account";
import { runInBackground } from "@/services/background-task";
import type { DoodleDataOf } from "@/utils/doodle-geometry";

export interface TextDraft {
  /** Null for a new item. */
  itemId: string | null;
  /** The data with which the editor opened. */
  initialData: DoodleDataOf<"text">;
  /** The data after the user's changes, if there are any. */
  changedData?: DoodleDataOf<"text">;
}

export interface TextDraftStorage {
  storeDraft: (draft: TextDraft) => void;
  deleteDraft: () => void;
}

/** Stores a photo's unfinished text on the phone. `onRestore` receives a draft that outlived the app's process. */
export function useTextDraftStorage(photoId: string, onRestore: (draft: TextDraft) => void): TextDraftStorage {
  const { keyValues } = useAccount();
  const key = `textDraft:${photoId}`;
  const restoreDraft = useEffectEvent(onRestore);

  useEffect(() => {
    runInBackground(keyValues.getValue<TextDraft>(key).then((draft) => draft && restoreDraft(draft)));
  }, [keyValues, key]);

  return {
    storeDraft: (draft) => runInBackground(keyValues.setValue(key, draft)),
    deleteDraft: () => runInBackground(keyValues.deleteValue(key)),
  };
}
