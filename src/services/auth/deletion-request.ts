const REFRESH_TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

export interface DeletionRequest {
  /** The time of a `DELETE /me` whose outcome is unknown. The refresh token was issued just before it. */
  deletionRequestedAt?: number;
}

/**
 * The server refuses the refresh token of a deleted account as it does an expired or revoked one. So a refusal counts as
 * a deletion only after the user's request for one, and before the token could have expired.
 */
export function isDeletionExpected({ deletionRequestedAt }: DeletionRequest, now: number): boolean {
  return deletionRequestedAt !== undefined && now - deletionRequestedAt < REFRESH_TOKEN_LIFETIME_MS;
}
