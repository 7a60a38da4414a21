import { findDoodleLinkToken } from "./links";

test("a doodle link is found inside a sentence", () => {
  expect(findDoodleLinkToken("Draw on this: https://example.com/d/Ab3_-9xYzAb3_-9xYzAb3Q.")).toBe(
    "Ab3_-9xYzAb3_-9xYzAb3Q",
  );
});

test("an invite link is not a doodle link", () => {
  expect(findDoodleLinkToken("https://example.com/join/K7M2QX9D")).toBeNull();
});
