import pRetry from "p-retry";

import type { Account } from "@/services/account/account";
import { AppError, getErrorCode } from "@/services/api/errors";
import { createAiJob, getAiJob } from "@/services/api/generated";
import type { DoodleDataOf } from "@/utils/doodle-geometry";

export interface AiRequest {
  jobId: string;
  trace: DoodleDataOf<"stroke">;
}

const POLLING_OPTIONS = { minTimeout: 200, maxTimeout: 1000, factor: 1.2, retries: 85 };

function getStorageKey(photoId: string): string {
  return `aiRequest:${photoId}`;
}

/** The request that may have cost a use, and whose result the user has neither added nor discarded. */
export function readStoredAiRequest({ keyValues }: Account, photoId: string): Promise<AiRequest | null> {
  return keyValues.getValue<AiRequest>(getStorageKey(photoId));
}

export function deleteStoredAiRequest({ keyValues }: Account, photoId: string): Promise<void> {
  return keyValues.deleteValue(getStorageKey(photoId));
}

/** Resolves with the variants. Repeating a request resumes its job and costs no further use. */
export async function runAiJob(
  account: Account,
  photoId: string,
  request: AiRequest,
  signal: AbortSignal,
): Promise<DoodleDataOf<"ai">[]> {
  const { api: client, sync, keyValues } = account;
  const { jobId, trace } = request;
  await sync.waitUntilSynced(photoId);
  if (signal.aborted) {
    throw new AppError("cancelled", `AI job id=${jobId} was cancelled before it was sent`);
  }
  await keyValues.setValue(getStorageKey(photoId), request);
  await createAiJob({ client, body: { id: jobId, photoId, traceData: { points: trace.points } }, signal });

  async function readVariants(): Promise<DoodleDataOf<"ai">[]> {
    const { data: job } = await getAiJob({ client, path: { jobId }, signal });
    if (job.state !== "done") {
      throw new AppError(
        job.state === "failed" ? "ai_job_failed" : "ai_job_pending",
        `AI job id=${jobId} has state=${job.state}`,
      );
    }
    return job.variants;
  }
  return pRetry(readVariants, {
    ...POLLING_OPTIONS,
    shouldRetry: ({ error }) => !signal.aborted && getErrorCode(error) === "ai_job_pending",
  });
}

/** True when the job may still finish and count as a use, so that its request must be kept. */
export function isAiJobUnsettled(error: unknown): boolean {
  return !["ai_job_failed", "ai_job_not_found", "ai_limit_reached", "premium_required", "album_read_only"].includes(
    getErrorCode(error),
  );
}
