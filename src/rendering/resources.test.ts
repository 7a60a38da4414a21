import { fontSource } from "@tests/support/fallback-fonts";

import { loadRenderResources } from "./resources";

test("resources load once", async () => {
  expect(await loadRenderResources(fontSource)).toBe(await loadRenderResources(fontSource));
});

test("a failed load is repeated", async () => {
  const readFallbackFonts = jest.fn().mockRejectedValueOnce(new Error("Read failed")).mockResolvedValue([]);
  const source = { ...fontSource, readFallbackFonts };
  await expect(loadRenderResources(source)).rejects.toThrow("Read failed");
  expect((await loadRenderResources(source)).fonts.fallbackFamilies).toEqual([]);
});
