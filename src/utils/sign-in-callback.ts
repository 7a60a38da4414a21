export const SIGN_IN_CALLBACK_PATH = "/auth/google/callback";

/** Matches the HTTPS app link and the `gridoodle://` URL. */
export function isSignInCallback(url: string): boolean {
  return url.split(/[?#]/, 1)[0]?.endsWith(SIGN_IN_CALLBACK_PATH) ?? false;
}
