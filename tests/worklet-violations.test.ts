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

test("the callbacks of the app's own gesture hook are not worklets", () => {
  expect(checkSource(`function half(x) { return x / 2; } useDialGesture({ onSettle: () => half(1) });`)).toEqual([]);
});

test("a callback that React Compiler would move out of a hook's worklet is reported", () => {
  expect(checkSource(`function useHalves() { return useDerivedValue(() => [1].map((x) => x / 2)); }`)).toEqual([
    "React Compiler moves this callback out of its worklet; call a top-level worklet instead",
  ]);
});

test("a callback that uses a variable of its hook stays in the worklet", () => {
  expect(checkSource(`function useParts(count) { return useDerivedValue(() => [1].map((x) => x / count)); }`)).toEqual(
    [],
  );
});
