import { redirectSystemPath } from "@/app/+native-intent";

const CALLBACK_URL = "https://api.example.com/auth/google/callback?code=abc&state=xyz";

test.each([CALLBACK_URL, "gridoodle://auth/google/callback?code=abc"])("the router ignores %s", (path) => {
  expect(redirectSystemPath({ path, initial: false })).toBeNull();
});

test("a cold start from the sign-in callback opens the first screen", () => {
  expect(redirectSystemPath({ path: CALLBACK_URL, initial: true })).toBe("/");
});

test("an invite link reaches the router unchanged", () => {
  const path = "https://api.example.com/join/ABCD2345?next=/auth/google/callback";

  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
