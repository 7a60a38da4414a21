import { type QueryClient, replaceEqualDeep } from "@tanstack/react-query";
import pLimit from "p-limit";
import pRetry from "p-retry";

import { type AuthenticatedApi, createAuthenticatedApi } from "@/services/api/client";
import { getErrorCode } from "@/services/api/errors";
import { deleteAccount, getMe, updateMe, type UpdateUserRequest } from "@/services/api/generated";
import { listExportsQueryKey } from "@/services/api/generated/@tanstack/react-query.gen";
import type { User } from "@/services/api/types";
import type { Session } from "@/services/auth/session";
import { runInBackground } from "@/services/background-task";
import { type KeyValues, openKeyValues } from "@/services/database/key-values";
import { IMAGE_CACHE_MIGRATIONS, ImageCache } from "@/services/images/image-cache";
import { PendingFiles } from "@/services/images/pending-files";
import type { Services } from "@/services/interfaces/services";
import { Connectivity } from "@/services/sync/connectivity";
import { openLocalStore } from "@/services/sync/local-store";
import { startSyncClient, type SyncClient } from "@/services/sync/sync-client";
import { createViews } from "@/services/sync/views";

import { type AccountStorage, openAccountStorage } from "./account-storage";
import { openQueryClient } from "./query-client";

const DELETION_RETRY_OPTIONS = { retries: 2, minTimeout: 250 };

/** Everything that belongs to one signed-in user. Each account has its own database, directories and query cache. */
export interface Account extends AuthenticatedApi, AccountStorage {
  userId: string;
  sync: SyncClient;
  images: ImageCache;
  keyValues: KeyValues;
  queryClient: QueryClient;
  /** Sends the phone's timezone and stores the current user, including the tier. */
  refreshUser(): Promise<void>;
  updateUser(fields: UpdateUserRequest): Promise<void>;
  /** Resolves once the server has deleted the account. After a rejection, it may still have done so. */
  requestDeletion(): Promise<void>;
  close(): void;
}

export async function openAccount(services: Services, session: Session): Promise<Account> {
  const userId = session.getUser().id;
  const storage = await openAccountStorage(services, userId);
  const { database, fileDirectory, cacheDirectory } = storage;
  await database.migrate("images", IMAGE_CACHE_MIGRATIONS);
  const keyValues = await openKeyValues(database);
  const queryClient = await openQueryClient(database);
  const store = await openLocalStore(database, session.getUser());

  const connectivity = new Connectivity(services, store);
  const { api, uploadFile } = createAuthenticatedApi(services, session, () => connectivity.reportFailure());
  const images = new ImageCache({ services, api, database, directory: `${cacheDirectory}/images` });
  const sync = await startSyncClient({
    services,
    api,
    uploadFile,
    tokens: session,
    store,
    keyValues,
    views: createViews(store, () => services.getCurrentTime()),
    connectivity,
    images,
    pendingFiles: new PendingFiles(services, `${fileDirectory}/pending`),
    onExportUploaded: (albumId) =>
      runInBackground(
        queryClient.invalidateQueries({ queryKey: listExportsQueryKey({ client: api, path: { albumId } }) }),
      ),
  });

  // One request at a time, so that an older response never replaces a newer tier or setting.
  const runInOrder = pLimit(1);

  function saveUser(sendRequest: () => Promise<{ data: User }>): Promise<void> {
    return runInOrder(async () => {
      const { data } = await sendRequest();
      store.setState(({ user }) => ({ user: replaceEqualDeep(user, data) }));
      await session.saveUser(data);
    });
  }

  const updateUser: Account["updateUser"] = (body) => saveUser(() => updateMe({ client: api, body }));

  async function refreshUser(): Promise<void> {
    try {
      await updateUser({ timezone: services.getTimezone() });
    } catch (error) {
      // A phone can know a newer timezone than the server does.
      if (getErrorCode(error) !== "invalid_request") {
        throw error;
      }
      await saveUser(() => getMe({ client: api }));
    }
  }

  function refreshAccount(): void {
    runInBackground(refreshUser());
    runInBackground(sync.refreshBlockedPeople());
    runInBackground(queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }));
  }

  connectivity.addResumeListener(refreshAccount);
  connectivity.resumeWork();

  return {
    ...storage,
    userId,
    api,
    uploadFile,
    sync,
    images,
    keyValues,
    queryClient,
    refreshUser,
    updateUser,
    async requestDeletion() {
      await pRetry(() => deleteAccount({ client: api }), DELETION_RETRY_OPTIONS);
    },
    close() {
      sync.close();
      queryClient.clear();
    },
  };
}
