export interface AppSettings {
  apiUrl: string;
  googleClientId: string;
}

/** Expo inlines `EXPO_PUBLIC_*` variables at build time. */
export function readReleaseSettings(): AppSettings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID;
  if (!apiUrl || !googleClientId) {
    throw new Error("EXPO_PUBLIC_API_URL and EXPO_PUBLIC_GOOGLE_CLIENT_ID must be set when the app is bundled");
  }
  return { apiUrl: new URL(apiUrl).origin, googleClientId };
}
