import { createStore, type StoreApi } from "zustand/vanilla";

import { AppError } from "@/services/api/errors";
import type { Credentials } from "@/services/api/types";
import { PendingLogouts } from "@/services/auth/pending-logouts";
import { deleteCredentials, loadCredentials, requestCredentials, Session } from "@/services/auth/session";
import { ignoreFailure, runInBackground } from "@/services/background-task";
import type { Unsubscribe } from "@/services/interfaces/network";
import type { Services } from "@/services/interfaces/services";

import { type Account, openAccount } from "./account";
import { openAccountStorage } from "./account-storage";

export interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  /** After sign-out this is the closed account, which signed-in screens read until they have unmounted. */
  account: Account | null;
  /** Opens the account of the stored credentials, without waiting for any request. */
  restoreSession(): Promise<void>;
  /** Resolves also when the user cancels. */
  signIn(): Promise<void>;
  /** Works offline, and then revokes the tokens later. The account's data and outbox stay for its next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account, signs out and erases the local data. Without a response, the next contact with the server decides. */
  deleteAccount(): Promise<void>;
  /** Stops all network activity without signing out. */
  close(): void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  return createStore<SessionState>((setState, getState) => {
    const pendingLogouts = new PendingLogouts(services, async (userId) =>
      (await openAccountStorage(services, userId)).eraseData(),
    );
    let stopSendingLogouts: Unsubscribe | null = null;
    let session: Session | null = null;
    let storageCleanup = Promise.resolve();

    async function startSession(credentials: Credentials | null): Promise<void> {
      stopSendingLogouts ??= pendingLogouts.startSending();
      if (credentials !== null) {
        session = new Session(services, credentials, (reason) => runInBackground(endSession(reason)));
        setState({ account: await openAccount(services, session), status: "signedIn" });
      }
    }

    function endSession({ isAccountDeleted }: { isAccountDeleted: boolean }): Promise<void> {
      if (session !== null) {
        session.close();
        session = null;
        getState().account?.close();
        setState({ status: "signedOut" });
        storageCleanup = cleanUpStorage(isAccountDeleted);
      }
      return storageCleanup;
    }

    /** The credentials go last, so that a launch after an interrupted erasure finds them refused and erases again. */
    async function cleanUpStorage(isAccountDeleted: boolean): Promise<void> {
      if (isAccountDeleted) {
        await getState().account?.eraseData();
      }
      await deleteCredentials(services);
    }

    return {
      status: "loading",
      account: null,
      async restoreSession() {
        try {
          await startSession(await loadCredentials(services));
        } finally {
          setState(({ status }) => ({ status: status === "loading" ? "signedOut" : status }));
        }
      },
      async signIn() {
        try {
          await ignoreFailure(storageCleanup);
          await startSession(await requestCredentials(services));
        } catch (cause) {
          throw new AppError("sign_in_failed", "Sign-in did not produce a session", { cause });
        }
      },
      async signOut() {
        const { account } = getState();
        if (session && account) {
          await pendingLogouts.addLogout({ userId: account.userId, refreshToken: session.getRefreshToken() });
        }
        await endSession({ isAccountDeleted: false });
      },
      async deleteAccount() {
        const { account } = getState();
        const requestingSession = session;
        await account?.requestDeletion();
        // The user may have signed out during the request, and in to another account.
        await (session === requestingSession ? endSession({ isAccountDeleted: true }) : account?.eraseData());
      },
      close() {
        stopSendingLogouts?.();
        stopSendingLogouts = null;
        session?.close();
        getState().account?.close();
      },
    };
  });
}
