import * as fc from "fast-check";

import { decodePoints, encodePoints } from "./point-codec";

const coordinate = fc.integer({ min: 0, max: 4096 });
const points = fc.array(fc.record({ x: coordinate, y: coordinate }, { noNullPrototype: true }), {
  minLength: 1,
  maxLength: 4000,
  size: "medium",
});

test("encodes points to the same bytes as the server", () => {
  expect(
    encodePoints([
      { x: 0, y: 4096 },
      { x: 100, y: 4095 },
      { x: 36, y: 0 },
    ]),
  ).toBe("AIBAyAEBf/0/");
});

test("encodes a smooth stroke as the differences between its deltas", () => {
  const stroke = [
    { x: 100, y: 1 },
    { x: 200, y: 1 },
    { x: 301, y: 2 },
    { x: 400, y: 4 },
  ];

  expect(encodePoints(stroke)).toBe("~yAECyAEAAgIDAg==");
});

test("decoding returns the points of a smooth stroke of the maximum length", () => {
  const stroke = Array.from({ length: 4000 }, (_, index) => ({
    x: Math.round(2048 + 2048 * Math.cos(index / 20)),
    y: Math.round(2048 + 2048 * Math.sin(index / 30)),
  }));

  expect(decodePoints(encodePoints(stroke))).toEqual(stroke);
});

test("decoding returns the encoded points", async () => {
  await fc.assert(
    fc.asyncProperty(points, async (input) => {
      expect(decodePoints(encodePoints(input))).toEqual(input);
    }),
    { seed: 1 },
  );
});

test("decoding arbitrary bytes returns integer points or throws a codec error", async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom("", "~"), fc.base64String(), async (prefix, base64) => {
      const outcome = await Promise.resolve(prefix + base64)
        .then(decodePoints)
        .then((decoded) => decoded.every(({ x, y }) => Number.isInteger(x) && Number.isInteger(y)))
        .catch((error: Error) => error.message.startsWith("encoded "));
      expect(outcome).toBe(true);
    }),
    { seed: 1 },
  );
});

test("refuses bytes that end inside a varint", () => {
  expect(() => decodePoints("AIA=")).toThrow("encoded ends inside a varint");
});

test("refuses a coordinate without its pair", () => {
  expect(() => decodePoints("AA==")).toThrow("got 1 coordinates");
});
