import { createHash } from "node:crypto";

import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { createGoogleIdentityProvider } from "./identity";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) => crypto.createHash("sha256").update(text).digest("base64"),
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
  };
});

const CALLBACK_URL = "https://api.example.com/auth/google/callback";
const RETURN_URLS = { ios: "gridoodle://auth/google/callback", android: CALLBACK_URL };

const provider = createGoogleIdentityProvider({ apiUrl: "https://api.example.com", clientId: "client-id" });
const getAuthParameters = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
let fetchMock;

function mockCallbackQuery(getQuery) {
  openAuthSessionAsync.mockImplementation(async (_url, returnUrl) => ({
    type: "success",
    url: `${returnUrl}?${getQuery(getAuthParameters().state)}`,
  }));
}

beforeEach(() => {
  fetchMock = jest.spyOn(globalThis, "fetch").mockImplementation(async () => Response.json({ idToken: "id-token" }));
});
afterEach(() => fetchMock.mockRestore());

test("the request asks for an account choice and returns to the platform's callback", async () => {
  mockCallbackQuery((state) => `code=abc&state=${state}`);

  await provider.requestIdToken();

  expect(getAuthParameters()).toMatchObject({
    client_id: "client-id",
    redirect_uri: CALLBACK_URL,
    response_type: "code",
    scope: "openid email profile",
    prompt: "select_account",
    code_challenge_method: "S256",
  });
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe(RETURN_URLS[Platform.OS]);
});

test("the server exchanges the code with the verifier of the challenge", async () => {
  mockCallbackQuery((state) => `code=abc&state=${state}`);

  expect(await provider.requestIdToken()).toEqual({ idToken: "id-token", nonce: getAuthParameters().nonce });

  const request = new Request(...fetchMock.mock.lastCall);
  const { code, codeVerifier } = await request.json();
  expect([request.url, code]).toEqual(["https://api.example.com/auth/google/exchange", "abc"]);
  expect(createHash("sha256").update(codeVerifier).digest("base64url")).toBe(getAuthParameters().code_challenge);
});

test.each([
  ["another state", () => "code=abc&state=other", "Cached state and returned state do not match"],
  ["an error", (state) => `error=access_denied&state=${state}`, "denied the request"],
  ["no code", (state) => `state=${state}`, "no code parameter"],
])("a callback with %s is rejected without an exchange", async (_name, getQuery, expectedMessage) => {
  mockCallbackQuery(getQuery);

  await expect(provider.requestIdToken()).rejects.toThrow(expectedMessage);
  expect(fetchMock).not.toHaveBeenCalled();
});

test.each(["cancel", "dismiss"])("a browser result of %s gives null", async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await provider.requestIdToken()).toBeNull();
});
