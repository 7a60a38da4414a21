import { isAxiosError } from "axios";

import { getErrorCode } from "@/services/api/errors";

/** For work that is not awaited and that a later run repeats. A failed request is expected; anything else is logged. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!isAxiosError(error) && getErrorCode(error) === "unknown") {
      console.warn("A background task failed", error);
    }
  });
}

/** Resolves with true if `task` succeeds and false if it fails, which is logged as in `runInBackground`. */
export function attemptTask(task: Promise<unknown>): Promise<boolean> {
  runInBackground(task);
  return task.then(
    () => true,
    () => false,
  );
}

/** Resolves when `task` ends, for optional work whose failure must not fail its caller. */
export async function ignoreFailure(task: Promise<unknown>): Promise<void> {
  await attemptTask(task);
}
