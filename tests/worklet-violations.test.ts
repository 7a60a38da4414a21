import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import ts from "typescript";

import { findWorkletViolations } from "../scripts/worklet-violations";

function checkSource(source) {
  const directory = mkdtempSync(join(tmpdir(), "worklets-"));
  writeFileSync(join(directory, "sample.ts"), source);
  const violations = findWorkletViolations(
    ts.createProgram([join(directory, "sample.ts")], { lib: ["lib.es5.d.ts"], types: [] }),
  );
  rmSync(directory, { recursive: true });
  return violations.map((violation) => violation.split(": ")[1]);
}

test("a worklet may call an earlier worklet and the standard library", () => {
  expect(
    checkSource(
      `function half(x) { "worklet"; return x / 2; } function run() { "worklet"; return Math.abs(half(1)); }`,
    ),
  ).toEqual([]);
});

test("a call to an ordinary function is reported", () => {
  expect(checkSource(`function half(x) { return x / 2; } useDerivedValue(() => half(1));`)).toEqual([
    "a worklet calls half, which is not a worklet",
  ]);
});

test("an ordinary function passed as a callback is reported", () => {
  expect(checkSource(`function half(x) { return x / 2; } usePanGesture({ onUpdate: () => [1].map(half) });`)).toEqual([
    "a worklet calls half, which is not a worklet",
  ]);
});

test("a worklet that is declared below its caller is reported", () => {
  expect(
    checkSource(`function run() { "worklet"; return half(1); } function half(x) { "worklet"; return x / 2; }`),
  ).toEqual(["a worklet captures half before its declaration"]);
});
