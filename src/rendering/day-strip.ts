import { Skia } from "@shopify/react-native-skia";

import { colors } from "@/utils/colors";
import { getCenteredRect } from "@/utils/doodle-geometry";
import { POSTER_AREAS } from "@/utils/poster-layout";

import { drawLabel } from "./label";
import { drawWithPaint, pushTransform } from "./paint";
import type { PaperTheme } from "./paper";
import { drawPhoto } from "./photo";
import type { SceneContext, ScenePhoto } from "./render-scene";

const DAY_LETTERS = "MTWTFSS";
const RADIUS = 54;
const RING_WIDTH = 6;
const BADGE_HEIGHT = 40;

export interface StripDay {
  photo: ScenePhoto | null;
  /** The day's photos besides `photo`. */
  otherPhotoCount: number;
  isHeroDay: boolean;
}

/** `days` runs from Monday to Sunday. */
export async function drawDayStrip(context: SceneContext, days: readonly StripDay[], theme: PaperTheme): Promise<void> {
  const area = POSTER_AREAS.dayStrip;
  for (const [index, day] of days.entries()) {
    const x = area.x + ((index + 0.5) * area.width) / days.length;
    pushTransform(context.canvas, { x, y: area.y + RADIUS + 12, rotation: 0 });
    if (day.photo) {
      await drawDayPhoto(context, day.photo, day.isHeroDay ? colors.primary : "white");
    } else {
      drawEmptyDay(context, theme);
    }
    if (day.otherPhotoCount > 0) {
      drawCountBadge(context, `+${day.otherPhotoCount}`, theme);
    }
    drawLabel(
      context,
      { x: -RADIUS, y: RADIUS + 14, width: 2 * RADIUS, height: 38 },
      { text: DAY_LETTERS.charAt(index), font: "serif", fontSize: 30, color: theme.mutedInk, align: "center" },
    );
    context.canvas.restore();
  }
}

async function drawDayPhoto(context: SceneContext, photo: ScenePhoto, ringColor: string): Promise<void> {
  drawWithPaint({ color: ringColor }, (paint) => context.canvas.drawCircle(0, 0, RADIUS + RING_WIDTH, paint));
  const rect = getCenteredRect({ width: 2 * RADIUS, height: 2 * RADIUS });
  await drawPhoto(context, { ...photo, items: [] }, rect, { isCropped: true, cornerRadius: RADIUS });
}

function drawEmptyDay({ canvas }: SceneContext, theme: PaperTheme): void {
  const dashLength = (2 * Math.PI * RADIUS) / 48;
  const dashes = Skia.PathEffect.MakeDash([dashLength * 0.7, dashLength * 1.3]);
  drawWithPaint({ color: `${theme.mutedInk}80`, strokeWidth: 3 }, (paint) => {
    paint.setPathEffect(dashes);
    canvas.drawCircle(0, 0, RADIUS, paint);
  });
  dashes.dispose();
}

function drawCountBadge(context: SceneContext, text: string, theme: PaperTheme): void {
  const width = 20 + text.length * 15;
  const rect = { x: RADIUS + 16 - width, y: -RADIUS - 12, width, height: BADGE_HEIGHT };
  drawWithPaint({ color: theme.ink }, (paint) =>
    context.canvas.drawRRect({ rect, rx: BADGE_HEIGHT / 2, ry: BADGE_HEIGHT / 2 }, paint),
  );
  drawLabel(context, rect, { text, font: "serif", fontSize: 24, color: theme.background, align: "center" });
}
