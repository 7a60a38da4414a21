import { AxiosError } from "axios";

import { getErrorMessage } from "./error-messages";
import { AppError, isRefusal } from "./errors";

const createResponseError = (status, data) =>
  new AxiosError("Failed", undefined, undefined, undefined, { status, data });

test.each([
  ["album_full", "Album is full (16 photos)."],
  ["invalid_invite", "This invite is no longer valid."],
  ["ai_limit_reached", "Monthly AI limit reached."],
  ["sign_in_failed", "Sign-in failed, try again."],
])("the code %s has its own text, not the server's", (code, expected) => {
  expect(getErrorMessage(createResponseError(400, { code, message: "Technical detail" }))).toBe(expected);
});

test("a timeout is reported as a connection problem", () => {
  expect(getErrorMessage(new AxiosError("timeout", AxiosError.ETIMEDOUT))).toBe(
    "Can't reach Gridoodle. Check your connection and try again.",
  );
});

test.each([new Error("Technical detail"), new AppError("constructor", ""), null])(
  "%p gets the general text",
  (error) => {
    expect(getErrorMessage(error)).toBe("Something went wrong. Try again.");
  },
);

test.each([
  [409, { code: "album_full" }, true],
  [413, "<html>", true],
  [404, "<html>", false],
  [401, { code: "token_expired" }, false],
  [429, { code: "too_many_invite_attempts" }, false],
  [503, { code: "storage_unavailable" }, false],
])("status %i with body %j is a refusal: %s", (status, data, expected) => {
  expect(isRefusal(createResponseError(status, data))).toBe(expected);
});
