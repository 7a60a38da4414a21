import { createStore, type StoreApi } from "zustand/vanilla";

import { AppError } from "@/services/api/errors";
import type { Credentials } from "@/services/api/types";
import { PendingLogouts } from "@/services/auth/pending-logouts";
import { loadCredentials, requestCredentials, Session } from "@/services/auth/session";
import { runInBackground } from "@/services/background-task";
import type { Unsubscribe } from "@/services/interfaces/network";
import type { Services } from "@/services/interfaces/services";

import { type Account, openAccount } from "./account";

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
  /** For after `DELETE /me`: signs out and erases the account's local data. */
  eraseAccount(): Promise<void>;
  /** Stops all network activity without signing out. */
  close(): void;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  return createStore<SessionState>((setState, getState) => {
    const pendingLogouts = new PendingLogouts(services);
    let stopSendingLogouts: Unsubscribe | null = null;
    let session: Session | null = null;

    async function startSession(credentials: Credentials | null): Promise<void> {
      stopSendingLogouts ??= pendingLogouts.startSending();
      if (credentials !== null) {
        session = new Session(services, credentials, () => runInBackground(endSession()));
        setState({ account: await openAccount(services, session), status: "signedIn" });
      }
    }

    async function endSession(): Promise<void> {
      const deletion = session?.deleteCredentials();
      session = null;
      getState().account?.close();
      setState({ status: "signedOut" });
      await deletion;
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
          const credentials = await requestCredentials(services);
          if (credentials !== null) {
            await pendingLogouts.keepPushToken(credentials.user.id);
          }
          await startSession(credentials);
        } catch (cause) {
          throw new AppError("sign_in_failed", "Sign-in did not produce a session", { cause });
        }
      },
      async signOut() {
        const { account } = getState();
        if (session && account) {
          const refreshToken = session.getRefreshToken();
          await pendingLogouts.addLogout({
            userId: account.userId,
            refreshToken,
            pushToken: await account.getPushToken(),
          });
        }
        await endSession();
      },
      async eraseAccount() {
        await endSession();
        await getState().account?.eraseData();
      },
      close() {
        stopSendingLogouts?.();
        stopSendingLogouts = null;
        getState().account?.close();
      },
    };
  });
}
