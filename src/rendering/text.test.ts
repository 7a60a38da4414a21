import { fontSource } from "@tests/support/fallback-fonts";
import type { Paragraph } from "canvaskit-wasm";

import type { FontName } from "./fonts";
import { loadRenderResources } from "./resources";
import { createParagraph, type TextOptions } from "./text";

async function layOutText(text: string, options: Partial<TextOptions> = {}) {
  const resources = await loadRenderResources(fontSource);
  const paragraph = createParagraph(
    { text, font: "handwriting", fontSize: 40, color: "black", maxWidth: 1000, ...options },
    resources,
  );
  // Only CanvasKit's own object reports glyphs.
  return (paragraph as unknown as { ref: Paragraph }).ref;
}

function getGlyphIds(paragraph: Paragraph): number[] {
  return paragraph.getShapedLines().flatMap(({ runs }) => runs.flatMap(({ glyphs }) => [...glyphs]));
}

test.each<FontName>(["handwriting", "marker", "serif"])("the %s font lacks no glyph of mixed scripts", async (font) => {
  expect((await layOutText("Hi 你好 ₪ 👩‍👩‍👧 مرحبا 123", { font })).unresolvedCodepoints()).toEqual([]);
});

test("a family emoji is as wide as a single one", async () => {
  expect((await layOutText("👩‍👩‍👧")).getLongestLine()).toBe((await layOutText("👩")).getLongestLine());
});

test("Arabic letters are joined", async () => {
  const [isolatedGlyphId] = getGlyphIds(await layOutText("م"));
  expect(getGlyphIds(await layOutText("مرحبا"))).not.toContain(isolatedGlyphId);
});

test("text that starts in Arabic runs from right to left", async () => {
  const paragraph = await layOutText("مرحبا 123");
  const getLeftEdge = (index: number) => paragraph.getGlyphInfoAt(index)!.graphemeLayoutBounds[0]!;
  expect(getLeftEdge(6)).toBeLessThan(getLeftEdge(4));
});

test("truncation keeps an emoji whole", async () => {
  const [familyGlyphId] = getGlyphIds(await layOutText("👩‍👩‍👧"));
  const glyphIds = getGlyphIds(await layOutText("👩‍👩‍👧".repeat(5), { maxWidth: 125, maxLines: 1 }));
  expect(glyphIds.filter((glyphId) => glyphId === familyGlyphId)).toHaveLength(2);
});
