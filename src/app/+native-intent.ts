import { isSignInCallback } from "@/utils/sign-in-callback";

/** On Android the router also receives the sign-in callback, which belongs to the authentication session. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!isSignInCallback(path)) {
    return path;
  }
  // After a cold start no session is waiting, so the user starts again from the first screen.
  return initial ? "/" : null;
}
