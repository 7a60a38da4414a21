import { createStore, type StoreApi } from "zustand/vanilla";

import { AppError } from "@/services/api/errors";
import type { Credentials } from "@/services/api/types";
import { loadCredentials, requestCredentials, Session } from "@/services/auth/session";
import { runInBackground } from "@/services/background-task";
import type { Services } from "@/services/interfaces/services";

import { type Account, openAccount } from "./account";

export interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  /** After sign-out this is the closed account, which signed-in screens read until they have unmounted. */
  account: Account | null;
  /** Opens the account of the stored credentials, without any request. */
  restoreSession(): Promise<void>;
  /** Resolves also when the user cancels. */
  signIn(): Promise<void>;
  /** Works offline. The account's data and outbox stay on the phone for its next sign-in. */
  signOut(options?: { pushToken?: string }): Promise<void>;
  /** For after `DELETE /me`: signs out and erases the account's local data. */
  eraseAccount(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(services: Services): SessionStore {
  return createStore<SessionState>((setState, getState) => {
    let session: Session | null = null;

    async function startSession(credentials: Credentials | null): Promise<void> {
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
          await startSession(await requestCredentials(services));
        } catch (cause) {
          throw new AppError("sign_in_failed", "Sign-in did not produce a session", { cause });
        }
      },
      async signOut({ pushToken } = {}) {
        if (session) {
          runInBackground(session.revokeTokens(pushToken));
        }
        await endSession();
      },
      async eraseAccount() {
        await endSession();
        await getState().account?.eraseData();
      },
    };
  });
}
