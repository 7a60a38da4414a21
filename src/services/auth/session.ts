import { type AccessTokenSource, createApiClient } from "@/services/api/client";
import { AppError, getErrorCode } from "@/services/api/errors";
import { refreshSession, signInWithGoogle } from "@/services/api/generated";
import type { Credentials, User } from "@/services/api/types";
import type { Services } from "@/services/interfaces/services";

const STORAGE_KEY = "session";

export async function loadCredentials({ secureStore }: Services): Promise<Credentials | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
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
    private credentials: Credentials,
    private readonly onRevoked: (reason: { isAccountDeleted: boolean }) => void,
  ) {}

  getUser(): User {
    return this.credentials.user;
  }

  saveUser(user: User): Promise<void> {
    return this.saveCredentials({ ...this.credentials, user });
  }

  getAccessToken(): string {
    if (this.isClosed) {
      // Not a refusal: an operation that meets this error stays in the outbox for the next sign-in.
      throw new AppError("network", "The session is closed");
    }
    return this.credentials.accessToken;
  }

  getRefreshToken(): string {
    return this.credentials.refreshToken;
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
      await this.saveCredentials(data);
      return this.getAccessToken();
    } catch (error) {
      const isAccountDeleted = getErrorCode(error) === "account_deleted";
      if ((isAccountDeleted || getErrorCode(error) === "invalid_refresh_token") && !this.isClosed) {
        this.onRevoked({ isAccountDeleted });
      }
      throw error;
    }
  }

  private async saveCredentials(credentials: Credentials): Promise<void> {
    // A late response must not overwrite the credentials of the account that signed in since.
    if (!this.isClosed) {
      this.credentials = credentials;
      await this.services.secureStore.setItem(STORAGE_KEY, JSON.stringify(credentials));
    }
  }
}
