import { PathOp, Skia } from "@shopify/react-native-skia";

import { containsPoint, expandRect, getCenteredRect, getCorners } from "@/utils/doodle-geometry";
import type { Rect } from "@/utils/grid-layout";
import { getPosterLayout, type Polygon, POSTER_AREAS, transformPolygon } from "@/utils/poster-layout";
import { getPrintParts, type Placement } from "@/utils/print-layout";
import { getScrapbookLayout, SCRAPBOOK_AREAS } from "@/utils/scrapbook-layout";

type NamedPolygons = [string, Polygon][];

function transformRect(rect: Rect, placement: Placement): Polygon {
  return transformPolygon(getCorners(rect), { ...placement, scale: 1 });
}

function getAreaPolygons(areas: Record<string, Rect>): NamedPolygons {
  return Object.entries(areas).map(([name, rect]) => [name, getCorners(rect)]);
}

function findOverlaps(polygons: NamedPolygons, otherPolygons: NamedPolygons): string[] {
  const createPath = (polygon: Polygon) => Skia.Path.Polygon([...polygon], true);
  return polygons.flatMap(([name, polygon]) =>
    otherPolygons
      .filter(([, other]) => other !== polygon)
      .filter(([, other]) => !Skia.Path.MakeFromOp(createPath(polygon), createPath(other), PathOp.Intersect)!.isEmpty())
      .map(([otherName]) => `${name} overlaps ${otherName}`),
  );
}

describe.each([2, 3, 4, 9, 16])("a scrapbook of %d photos", (photoCount) => {
  const { prints } = getScrapbookLayout(photoCount);
  const getParts = (index: number, names: ("frame" | "tape" | "photo" | "caption")[]): NamedPolygons =>
    names.map((name) => [`${name} ${index}`, transformRect(getPrintParts(prints[index]!.width)[name], prints[index]!)]);
  const outerParts = prints.flatMap((_, index) => getParts(index, ["frame", "tape"]));

  test("has one print for each photo", () => {
    expect(prints).toHaveLength(photoCount);
  });

  test("no print or tape hides another's photo or caption", () => {
    const overlaps = prints.flatMap((_, index) =>
      findOverlaps(
        outerParts.filter(([name]) => !name.endsWith(` ${index}`)),
        getParts(index, ["photo", "caption"]),
      ),
    );

    expect(overlaps).toEqual([]);
  });

  test("no print touches the title, the contributors or the dates", () => {
    expect(findOverlaps(outerParts, getAreaPolygons(SCRAPBOOK_AREAS))).toEqual([]);
  });

  test("every print is on the page", () => {
    const corners = outerParts.flatMap(([, polygon]) => polygon);

    expect(corners.filter((corner) => !containsPoint({ x: 10, y: 10, width: 980, height: 1230 }, corner))).toEqual([]);
  });
});

describe("poster", () => {
  const STICKER_COUNTS = Array.from({ length: 21 }, (_, stickerCount) => stickerCount);
  const SHAPES = [
    [400, 400],
    [400, 300],
    [300, 400],
    [400, 200],
    [200, 400],
    [2048, 44],
  ] as const;

  /** Every count with every shape. A rectangle is the worst case, because it fills the corners of its slot. */
  const layouts = STICKER_COUNTS.flatMap((stickerCount) =>
    SHAPES.map(([width, height]) => {
      const sticker = { outline: getCorners({ x: 0, y: 0, width, height }) };
      const { hero, stickers } = getPosterLayout(Array(stickerCount).fill(sticker));
      const borders: NamedPolygons = stickers.map(({ transform }, index) => [
        `sticker ${index} of ${stickerCount}`,
        transformPolygon(getCorners(expandRect({ x: 0, y: 0, width, height }, 9 / transform.scale)), transform),
      ]);
      return { hero, borders, stickerCount };
    }),
  );

  test("every sticker up to 20 gets a slot", () => {
    expect(layouts.filter(({ borders, stickerCount }) => borders.length !== stickerCount)).toEqual([]);
  });

  test("no sticker covers the middle 70% of the hero's photo or its caption", () => {
    const overlaps = layouts.flatMap(({ hero, borders }) => {
      const { photo, caption } = getPrintParts(hero.width);
      const center = expandRect(photo, -0.15 * photo.width);
      return findOverlaps(borders, [
        ["centre", transformRect(center, hero)],
        ["caption", transformRect(caption, hero)],
      ]);
    });

    expect(overlaps).toEqual([]);
  });

  test("neither the hero nor a sticker covers the title or the day strip", () => {
    const overlaps = layouts.flatMap(({ hero, borders }) =>
      findOverlaps(
        [...borders, ["hero", transformRect(getPrintParts(hero.width).frame, hero)]],
        getAreaPolygons(POSTER_AREAS),
      ),
    );

    expect(overlaps).toEqual([]);
  });

  test("no sticker covers another", () => {
    expect(layouts.flatMap(({ borders }) => findOverlaps(borders, borders))).toEqual([]);
  });

  test("every sticker is on the page", () => {
    const corners = layouts.flatMap(({ borders }) => borders.flatMap(([, polygon]) => polygon));

    expect(corners.filter((corner) => !containsPoint({ x: 0, y: 0, width: 1080, height: 1920 }, corner))).toEqual([]);
  });

  test("a tall sticker gets a taller slot than a wide one", () => {
    const wide = { name: "wide", outline: getCorners(getCenteredRect({ width: 400, height: 200 })) };
    const tall = { name: "tall", outline: getCorners(getCenteredRect({ width: 200, height: 400 })) };

    const { stickers } = getPosterLayout([wide, tall]);

    expect(stickers.find(({ name }) => name === "tall")!.transform.x).toBeCloseTo(185);
  });
});
