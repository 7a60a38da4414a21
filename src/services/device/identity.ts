import { AuthRequest, Prompt } from "expo-auth-session";
import { randomUUID } from "expo-crypto";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { createApiClient } from "@/services/api/client";
import { exchangeGoogleCode } from "@/services/api/generated";
import type { IdentityProvider } from "@/services/interfaces/identity";
import { SIGN_IN_CALLBACK_PATH } from "@/utils/sign-in-callback";

const GOOGLE_DISCOVERY = { authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth" };

/** The authorization code flow of a web OAuth client, with PKCE. Our server holds the secret and exchanges the code. */
export function createGoogleIdentityProvider(settings: { apiUrl: string; clientId: string }): IdentityProvider {
  const { apiUrl, clientId } = settings;
  const redirectUri = `${apiUrl}${SIGN_IN_CALLBACK_PATH}`;
  // Android opens the HTTPS callback as a verified app link. On iOS the server forwards it to our scheme.
  // `promptAsync` always waits for `redirectUri`, so the session is opened directly.
  const returnUrl = Platform.OS === "ios" ? `gridoodle:/${SIGN_IN_CALLBACK_PATH}` : redirectUri;

  return {
    async requestIdToken() {
      const nonce = randomUUID();
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email", "profile"],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce },
      });
      const session = await openAuthSessionAsync(await request.makeAuthUrlAsync(GOOGLE_DISCOVERY), returnUrl);
      if (session.type !== "success") {
        return null;
      }

      const result = request.parseReturnUrl(session.url);
      if (result.type === "error") {
        throw result.error ?? new Error("Google's callback reported an error without a code");
      }
      const code = result.type === "success" ? result.params.code : undefined;
      if (code === undefined || request.codeVerifier === undefined) {
        throw new Error("Google's callback has no code parameter");
      }
      const { data } = await exchangeGoogleCode({
        client: createApiClient({ apiUrl, network: { fetch } }),
        body: { code, codeVerifier: request.codeVerifier },
      });
      return { idToken: data.idToken, nonce };
    },
  };
}
