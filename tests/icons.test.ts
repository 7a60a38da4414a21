import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { icons } from "@/utils/icons";

test("every SF Symbol exists on iOS 16, where a newer one would draw nothing", () => {
  const requireFromSymbols = createRequire(require.resolve("expo-symbols/package.json"));
  const declarationPath = requireFromSymbols.resolve("sf-symbols-typescript").replace(/\.js$/, ".d.ts");
  // The symbols are declared in order of release, and SF Symbols 5 came with iOS 17.
  const [ios16Declarations, newerDeclarations] = readFileSync(declarationPath, "utf8").split(
    "export type SFSymbols5_0",
  );

  expect(newerDeclarations).toContain("'photo.badge.plus'");
  expect(Object.values(icons).filter(({ sf }) => !ios16Declarations.includes(`'${sf}'`))).toEqual([]);
});
