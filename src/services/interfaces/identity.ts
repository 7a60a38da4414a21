export interface IdentityToken {
  idToken: string;
  nonce?: string;
}

export interface IdentityProvider {
  /** Lets the user choose a Google account. Resolves with null when they cancel. */
  requestIdToken(): Promise<IdentityToken | null>;
}
