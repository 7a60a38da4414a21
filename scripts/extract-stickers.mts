/** Writes the curated Fluent Emoji stickers as plain path data. Run with `node scripts/extract-stickers.mts`. */
import { writeFile } from "node:fs/promises";

import iconSet from "@iconify-json/fluent-emoji-flat/icons.json" with { type: "json" };

const OUTPUT_URL = new URL("../assets/stickers/fluent-emoji.json", import.meta.url);

const ICON_NAMES_BY_PACK = {
  Love: `red-heart sparkling-heart two-hearts heart-with-arrow revolving-hearts love-letter kiss-mark
    smiling-face-with-heart-eyes ring rose bouquet teddy-bear`,
  Party: `party-popper balloon birthday-cake wrapped-gift crown sunglasses clinking-glasses sparkles musical-notes
    trophy partying-face fire`,
  Travel: `airplane camera-with-flash luggage world-map desert-island palm-tree snow-capped-mountain sailboat rocket
    round-pushpin beach-with-umbrella ferris-wheel`,
  Food: `pizza hamburger soft-ice-cream doughnut croissant strawberry watermelon avocado bubble-tea hot-beverage
    cherries sushi`,
  Animals: `dog-face cat-face rabbit-face bear panda fox frog unicorn butterfly honeybee spouting-whale paw-prints`,
  Nature: `sun-with-face rainbow cloud crescent-moon glowing-star high-voltage snowflake cherry-blossom sunflower
    four-leaf-clover mushroom maple-leaf`,
};

type Attributes = Record<string, string | undefined>;

function parseAttributes(source: string): Attributes {
  return Object.fromEntries([...source.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [name, value]));
}

/** The icon set rotates an ellipse only around its own centre. */
function getEllipsePath({ cx, cy, rx, ry, transform }: Attributes): string {
  const degrees = Number(/rotate\(([-\d.]+)/.exec(transform ?? "")?.[1] ?? 0);
  const offsetX = Number(rx) * Math.cos((degrees * Math.PI) / 180);
  const offsetY = Number(rx) * Math.sin((degrees * Math.PI) / 180);
  const [start, end] = [-1, 1].map(
    (sign) => `${(Number(cx) + sign * offsetX).toFixed(3)} ${(Number(cy) + sign * offsetY).toFixed(3)}`,
  );
  return `M${start}A${rx} ${ry} ${degrees} 0 1 ${end}A${rx} ${ry} ${degrees} 0 1 ${start}z`;
}

function extractShapes(iconName: string): object[] {
  const icons: Record<string, { body: string } | undefined> = iconSet.icons;
  const body = icons[iconName]?.body;
  if (body === undefined) {
    throw new Error(`The icon set has no iconName=${iconName}`);
  }
  let groupAttributes: Attributes = {};
  return [...body.matchAll(/<(\w+)([^>]*)>/g)].flatMap(([, tag, source = ""]) => {
    if (tag === "g") {
      groupAttributes = parseAttributes(source);
      return [];
    }
    if (tag !== "path" && tag !== "ellipse") {
      throw new Error(`iconName=${iconName} has the unsupported element <${tag}>`);
    }
    const attributes = { ...groupAttributes, ...parseAttributes(source) };
    return {
      path: attributes.d ?? getEllipsePath(attributes),
      fill: attributes.fill,
      ...(attributes["fill-rule"] === "evenodd" && { isEvenOdd: true }),
      ...(attributes.opacity && { opacity: Number(attributes.opacity) }),
    };
  });
}

const packs = Object.entries(ICON_NAMES_BY_PACK).map(([name, iconNames]) => ({
  name,
  stickers: iconNames.split(/\s+/).map((id) => ({ id, shapes: extractShapes(id) })),
}));
await writeFile(OUTPUT_URL, `${JSON.stringify(packs, null, 2)}\n`);
