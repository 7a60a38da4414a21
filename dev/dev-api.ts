import axios from "axios";

export interface TestLogin {
  subject: string;
  name: string;
  tier?: string;
}

/** The dev API runs on the machine that serves the bundle. */
export function getDevApiUrl(bundlerHost: string): string {
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

export async function fetchTestLogins(apiUrl: string): Promise<TestLogin[]> {
  return (await axios.get<TestLogin[]>(`${apiUrl}/dev/logins`)).data;
}

export async function createTestIdToken(apiUrl: string, { subject, name }: TestLogin): Promise<{ idToken: string }> {
  return (await axios.post<{ idToken: string }>(`${apiUrl}/dev/id-token`, { subject, name })).data;
}

export async function fetchSamplePhotoUrls(apiUrl: string): Promise<string[]> {
  return (await axios.get<string[]>(`${apiUrl}/dev/photos`)).data;
}
