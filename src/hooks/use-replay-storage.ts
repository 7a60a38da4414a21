import { openReplayStorage, type ReplayStorage } from "@/services/replay/replay-storage";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

/** The prefix of every query that reads the replay tables. */
export const REPLAY_QUERY_KEY = "replay";

interface ReplayStorageAccess {
  /** Opens the account's storage on first use. */
  getStorage: () => Promise<ReplayStorage>;
  /** Call after a write. */
  invalidateQueries: () => Promise<void>;
}

export function useReplayStorage(): ReplayStorageAccess {
  const services = useServices();
  const account = useAccount();
  const { queryClient } = account;
  return {
    getStorage: () =>
      queryClient.ensureQueryData({
        queryKey: ["replayStorage"],
        queryFn: () => openReplayStorage(account, services),
        gcTime: Infinity,
      }),
    async invalidateQueries() {
      // Invalidation alone joins a first fetch that is in flight, whose result can predate the write.
      await queryClient.cancelQueries({ queryKey: [REPLAY_QUERY_KEY] });
      await queryClient.invalidateQueries({ queryKey: [REPLAY_QUERY_KEY] });
    },
  };
}
