import { getScrapbookLayout, SCRAPBOOK_AREAS, SCRAPBOOK_SIZE } from "@/utils/scrapbook-layout";

import { drawLabel } from "./label";
import { drawOrnaments } from "./ornaments";
import { drawPaper, PAPER_THEMES, type PaperThemeName } from "./paper";
import { drawPrint, type Print } from "./print";
import type { Scene, SceneContext } from "./render-scene";

export interface Scrapbook {
  title: string;
  contributors: string;
  dates: string;
  themeName: PaperThemeName;
  /** In `cellIndex` order. */
  prints: readonly Print[];
}

export function createScrapbookScene(scrapbook: Scrapbook): Scene {
  const theme = PAPER_THEMES[scrapbook.themeName];
  const layout = getScrapbookLayout(scrapbook.prints.length);
  return {
    size: SCRAPBOOK_SIZE,
    imageCount: scrapbook.prints.length,
    async draw(context) {
      drawPaper(context.canvas, SCRAPBOOK_SIZE, theme);
      drawOrnaments(context.canvas, layout.ornaments, theme);
      for (const [index, placement] of layout.prints.entries()) {
        if (scrapbook.prints[index]) {
          await drawPrint(context, scrapbook.prints[index], placement, { theme, index });
        }
      }
      drawTexts(context, scrapbook);
    },
  };
}

function drawTexts(context: SceneContext, { title, contributors, dates, themeName }: Scrapbook): void {
  const { ink, mutedInk } = PAPER_THEMES[themeName];
  drawLabel(context, SCRAPBOOK_AREAS.title, {
    text: title,
    font: "handwriting",
    fontSize: 112,
    minFontSize: 38,
    color: ink,
  });
  drawLabel(context, SCRAPBOOK_AREAS.contributors, {
    text: contributors,
    font: "handwriting",
    fontSize: 38,
    minFontSize: 22,
    color: ink,
  });
  drawLabel(context, SCRAPBOOK_AREAS.dates, {
    text: dates.toUpperCase(),
    font: "serif",
    fontSize: 23,
    letterSpacing: 2,
    color: mutedInk,
    align: "right",
  });
}
