import { isAxiosError } from "axios";

import { getErrorCode } from "@/services/api/errors";

/** For work that nobody awaits and that a later run repeats. A failed request is routine; anything else is logged. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) => {
    if (!isAxiosError(error) && getErrorCode(error) === "unknown") {
      console.warn("A background task failed", error);
    }
  });
}

/** Resolves when `task` ends, for optional work whose failure must not fail its caller. */
export async function ignoreFailure(task: Promise<unknown>): Promise<void> {
  runInBackground(task);
  await Promise.allSettled([task]);
}
