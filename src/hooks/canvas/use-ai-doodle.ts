import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { getBillingStatusQueryKey } from "@/services/api/generated/@tanstack/react-query.gen";
import { runInBackground } from "@/services/background-task";
import {
  type AiRequest,
  deleteStoredAiRequest,
  isAiJobUnsettled,
  readStoredAiRequest,
  runAiJob,
} from "@/services/canvas/ai-job";
import type { DoodleDataOf } from "@/utils/doodle-geometry";

export type AiState =
  | { status: "idle" }
  | { status: "waiting"; request: AiRequest }
  | { status: "failed"; request: AiRequest; error: Error }
  | { status: "ready"; request: AiRequest; variant: DoodleDataOf<"ai">; variantIndex: number; variantCount: number };

interface AiDoodle {
  state: AiState;
  startJob: (trace: DoodleDataOf<"stroke">) => void;
  retryJob: () => void;
  /** Resolves with true when the job keeps running, because the server may already have counted it. */
  cancelJob: () => Promise<boolean>;
  stepVariant: (step: number) => void;
  clearJob: () => void;
}

/** One AI job at a time. Its result survives leaving the photo and restarting the app, until `clearJob`. */
export function useAiDoodle(photoId: string): AiDoodle {
  const account = useAccount();
  const { createUuid } = useServices();
  const [request, setRequest] = useState<AiRequest | null>(null);
  const [variantIndex, setVariantIndex] = useState(0);
  const refreshUsesLeft = () =>
    account.queryClient.invalidateQueries({ queryKey: getBillingStatusQueryKey({ client: account.api }) });
  const job = useQuery({
    queryKey: ["aiJob", request?.jobId],
    queryFn: request
      ? ({ signal }) => runAiJob(account, photoId, request, signal).finally(() => void refreshUsesLeft())
      : skipToken,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
  const isRefusedOrFailed = job.error !== null && !isAiJobUnsettled(job.error);

  useEffect(() => {
    runInBackground(readStoredAiRequest(account, photoId).then((stored) => setRequest((current) => current ?? stored)));
  }, [account, photoId]);

  function startJob(trace: DoodleDataOf<"stroke">): void {
    setVariantIndex(0);
    setRequest({ jobId: createUuid(), trace });
  }

  function clearJob(): void {
    setRequest(null);
    runInBackground(deleteStoredAiRequest(account, photoId));
  }

  function getState(): AiState {
    const variant = job.data?.[variantIndex];
    if (!request) {
      return { status: "idle" };
    }
    if (job.data && variant) {
      return { status: "ready", request, variant, variantIndex, variantCount: job.data.length };
    }
    return job.error && !job.isFetching
      ? { status: "failed", request, error: job.error }
      : { status: "waiting", request };
  }

  return {
    state: getState(),
    startJob,
    clearJob,
    retryJob: () => (request && isRefusedOrFailed ? startJob(request.trace) : void job.refetch()),
    async cancelJob() {
      const isKept = !isRefusedOrFailed && (await readStoredAiRequest(account, photoId))?.jobId === request?.jobId;
      if (!isKept) {
        clearJob();
      }
      return isKept;
    },
    stepVariant(step) {
      const variantCount = job.data?.length ?? 1;
      setVariantIndex((index) => (index + step + variantCount) % variantCount);
    },
  };
}
