import { type AccessTokenSource, createApiClient } from "@/services/api/client";
import { AppError, getErrorCode } from "@/services/api/errors";
import { refreshSession, signInWithGoogle } from "@/services/api/generated";
import type { Credentials, User } from "@/services/api/types";
import type { Services } from "@/services/interfaces/services";

import { type DeletionRequest, isDeletionExpected } from "./deletion-request";

const STORAGE_KEY = "session";

type StoredCredentials = Credentials & DeletionRequest;

export async function loadCredentials({ secureStore }: Services): Promise<StoredCredentials | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as StoredCredentials);
}

export function deleteCredentials({ secureStore }: Services): Promise<void> {
  return secureStore.removeItem(STORAGE_KEY);
}

/** Signs in and stores the credentials. Resolves with null when the user cancels. */
export async function requestCredentials(services: Services): Promise<Credentials | null> {
  const identityToken = await services.identity.requestIdToken();
  if (identityToken === null) {
    return null;
  }
  const { data } = await signInWithGoogle({
    client: createApiClient(services),
    body: { ...identityToken, timezone: services.getTimezone() },
  });
  await services.secureStore.setItem(STORAGE_KEY, JSON.stringify(data));
  return data;
}

/** The tokens of one signed-in account. Only the server's refusal of the refresh token calls `onRevoked`. */
export class Session implements AccessTokenSource {
  private pendingRefresh: Promise<string> | null = null;
  private isClosed = false;

  constructor(
    private readonly services: Services,
    private credentials: StoredCredentials,
    private readonly onRevoked: (reason: { isAccountDeleted: boolean }) => void,
  ) {}

  getUser(): User {
    return this.credentials.user;
  }

  /** `user` comes from the server, which proves that an earlier deletion request has failed. */
  saveUser(user: User): Promise<void> {
    return this.saveCredentials({ ...this.credentials, user, deletionRequestedAt: undefined });
  }

  /** Refreshes first, so that a token that was already revoked is not mistaken for the result of the deletion. */
  async recordDeletionRequest(): Promise<void> {
    await this.refreshAccessToken(this.getAccessToken());
    await this.saveCredentials({ ...this.credentials, deletionRequestedAt: this.services.getCurrentTime() });
  }

  getAccessToken(): string {
    if (this.isClosed) {
      // Not a refusal: an operation that meets this error stays in the outbox for the next sign-in.
      throw new AppError("network", "The session is closed");
    }
    return this.credentials.accessToken;
  }

  getCredentials(): StoredCredentials {
    return this.credentials;
  }

  /** Concurrent callers share one request. */
  async refreshAccessToken(rejectedToken: string): Promise<string> {
    if (this.getAccessToken() !== rejectedToken) {
      return this.getAccessToken();
    }
    this.pendingRefresh ??= this.requestRefresh().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  /** From here on, the session issues no token and stores no credentials. */
  close(): void {
    this.isClosed = true;
  }

  private async requestRefresh(): Promise<string> {
    const { refreshToken } = this.credentials;
    try {
      const { data } = await refreshSession({ client: createApiClient(this.services), body: { refreshToken } });
      await this.saveCredentials({ ...this.credentials, ...data });
      return this.getAccessToken();
    } catch (error) {
      if (getErrorCode(error) === "invalid_refresh_token" && !this.isClosed) {
        this.onRevoked({ isAccountDeleted: isDeletionExpected(this.credentials, this.services.getCurrentTime()) });
      }
      throw error;
    }
  }

  private async saveCredentials(credentials: StoredCredentials): Promise<void> {
    // A late response must not overwrite the credentials of the account that signed in since.
    if (!this.isClosed) {
      this.credentials = credentials;
      await this.services.secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
    }
  }
}
