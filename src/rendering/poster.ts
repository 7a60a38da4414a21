import { Skia } from "@shopify/react-native-skia";

import type { PosterPhotoResponse, PosterResponse } from "@/services/api/generated";
import { formatWeek, getWeekDay } from "@/utils/date-range";
import { convertGridToSpace } from "@/utils/doodle-geometry";
import {
  getPosterLayout,
  type Polygon,
  POSTER_AREAS,
  POSTER_SIZE,
  STICKER_BORDER_WIDTH,
  type StickerTransform,
} from "@/utils/poster-layout";
import { formatCount } from "@/utils/text";

import { drawDayStrip, type StripDay } from "./day-strip";
import { drawWithImagePaint } from "./image";
import { drawLabel } from "./label";
import { drawOrnaments } from "./ornaments";
import { drawWithPaint, pushTransform, paintPath } from "./paint";
import { drawPaper, PAPER_THEMES } from "./paper";
import { drawPrint } from "./print";
import type { Scene, SceneContext, ScenePhoto } from "./render-scene";

const THEME = PAPER_THEMES.cream;

export function createPosterScene(poster: PosterResponse): Scene {
  const hero = poster.photos.find(({ id }) => id === poster.heroPhotoId);
  if (!hero) {
    throw new Error(`The photos of posterId=${poster.id} lack heroPhotoId=${poster.heroPhotoId}`);
  }
  const heroPrint = {
    photo: { ...createScenePhoto(hero), items: poster.heroDoodles },
    caption: formatCaption(poster, hero),
  };
  const layout = getPosterLayout(poster.photos.filter((photo) => photo !== hero).map(createSticker));
  const days = getStripDays(poster, hero);
  return {
    size: POSTER_SIZE,
    imageCount: 1 + layout.stickers.length + days.filter(({ photo }) => photo).length,
    async draw(context) {
      drawPaper(context.canvas, POSTER_SIZE, THEME);
      drawOrnaments(context.canvas, layout.ornaments, THEME);
      drawHeading(context, poster.weekStart);
      await drawPrint(context, heroPrint, layout.hero, { theme: THEME, index: 0 });
      for (const sticker of layout.stickers) {
        await drawSticker(context, sticker);
      }
      await drawDayStrip(context, days, THEME);
    },
  };
}

function createScenePhoto(photo: PosterPhotoResponse): ScenePhoto {
  return {
    ...photo,
    items: [],
    thumbnail: { key: photo.thumbnailKey, url: photo.thumbnailUrl },
    preview: { key: photo.previewKey, url: photo.previewUrl },
    original: null,
  };
}

function createSticker(photo: PosterPhotoResponse): { photo: ScenePhoto; outline: Polygon } {
  const outline = photo.cutout.outline.map(([x, y]) => convertGridToSpace({ x, y }, photo));
  return { photo: createScenePhoto(photo), outline };
}

function formatCaption({ weekStart, heroDoodles }: PosterResponse, hero: PosterPhotoResponse): string {
  const dayName = getWeekDay(weekStart, hero.dayIndex).format("dddd");
  return heroDoodles.length > 0 ? `${dayName} · ${formatCount(heroDoodles.length, "doodle")}` : dayName;
}

function getStripDays({ photos, dayCounts }: PosterResponse, hero: PosterPhotoResponse): StripDay[] {
  return dayCounts.map((photoCount, dayIndex) => {
    const photo = [hero, ...photos].find((candidate) => candidate.dayIndex === dayIndex);
    return {
      photo: photo ? createScenePhoto(photo) : null,
      otherPhotoCount: photo ? photoCount - 1 : photoCount,
      isHeroDay: photo === hero,
    };
  });
}

function drawHeading(context: SceneContext, weekStart: string): void {
  drawLabel(context, POSTER_AREAS.overline, {
    text: `MY WEEK · ${getWeekDay(weekStart, 6).year()}`,
    font: "serif",
    fontSize: 30,
    letterSpacing: 5,
    color: THEME.mutedInk,
  });
  drawLabel(context, POSTER_AREAS.title, {
    text: formatWeek(weekStart),
    font: "serif",
    fontSize: 128,
    minFontSize: 72,
    letterSpacing: -2,
    color: THEME.ink,
  });
}

async function drawSticker(
  { canvas, readImage }: SceneContext,
  { photo, outline, transform }: { photo: ScenePhoto; outline: Polygon; transform: StickerTransform },
): Promise<void> {
  const { scale } = transform;
  const bounds = { x: 0, y: 0, width: photo.width * scale, height: photo.height * scale };
  const content = await readImage(photo, bounds);
  const path = Skia.Path.Polygon(
    outline.map(({ x, y }) => ({ x: x * scale, y: y * scale })),
    true,
  );
  const borderStrokeWidth = 2 * STICKER_BORDER_WIDTH;
  try {
    pushTransform(canvas, { ...transform, y: transform.y + 6 });
    drawWithPaint({ color: THEME.shadow, strokeWidth: borderStrokeWidth + 4, blurSigma: 7 }, (paint) =>
      canvas.drawPath(path, paint),
    );
    canvas.restore();

    pushTransform(canvas, transform);
    paintPath(canvas, path, "white", borderStrokeWidth);
    drawWithImagePaint(content, bounds, (paint) => canvas.drawPath(path, paint));
    canvas.restore();
  } finally {
    path.dispose();
  }
}
