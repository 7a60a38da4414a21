import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";
import { fontSource } from "@tests/support/fallback-fonts";
import { readFileUri } from "@tests/support/images";
import { waitUntil } from "@tests/support/wait-until";

import { renderScene, type Scene, type ScenePhoto } from "@/rendering/render-scene";
import { loadRenderResources } from "@/rendering/resources";
import type { Rect } from "@/utils/grid-layout";

const PALETTE = {
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  white: [255, 255, 255],
  black: [0, 0, 0],
  paper: [246, 237, 223],
};

export type DecodedImage = ReturnType<typeof decodeImage>;

export function decodeImage(content: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(content))!;
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!;
  image.dispose();

  function getPixel(x: number, y: number): number[] {
    const offset = (Math.floor(y) * size.width + Math.floor(x)) * 4;
    return [...pixels.subarray(offset, offset + 3)];
  }

  /** The name of the pixel's colour, allowing for JPEG's error. */
  function getColorName(x: number, y: number): string {
    const pixel = getPixel(x, y);
    const isClose = (color: number[]) => color.every((value, index) => Math.abs(value - pixel[index]!) < 14);
    return Object.entries(PALETTE).find(([, color]) => isClose(color))?.[0] ?? `rgb(${pixel.join(", ")})`;
  }

  /** The pixels inside `rect` that are as dark as text. */
  function countDarkPixels(rect: Rect): number {
    let pixelCount = 0;
    for (let y = rect.y; y < rect.y + rect.height; y++) {
      for (let x = rect.x; x < rect.x + rect.width; x++) {
        pixelCount += Number(Math.max(...getPixel(x, y)) < 140);
      }
    }
    return pixelCount;
  }

  return { size, getPixel, getColorName, countDarkPixels };
}

/** Equally wide vertical stripes, which repeat `colors` from left to right. */
export function createStripedJpeg(width: number, height: number, colors: string[], stripeCount = colors.length) {
  const surface = Skia.Surface.Make(width, height)!;
  const paint = Skia.Paint();
  for (let index = 0; index < stripeCount; index++) {
    paint.setColor(Skia.Color(colors[index % colors.length]!));
    surface.getCanvas().drawRect({ x: (index * width) / stripeCount, y: 0, width: width / stripeCount, height }, paint);
  }
  const image = surface.makeImageSnapshot();
  const content = image.encodeToBytes(ImageFormat.JPEG, 100);
  image.dispose();
  surface.dispose();
  return content;
}

/** Adds an ICC profile that holds the primaries of Display P3. */
export function addDisplayP3Profile(jpeg: Uint8Array): Uint8Array {
  const primaries = { rXYZ: [0.5151, 0.2412, -0.001], gXYZ: [0.292, 0.6922, 0.0419], bXYZ: [0.1571, 0.0666, 0.7841] };
  const profile = Buffer.alloc(228);
  profile.writeUInt32BE(3, 128);
  Object.entries(primaries).forEach(([tag, components], index) => {
    const valueOffset = 168 + index * 20;
    profile.write(tag, 132 + index * 12);
    profile.writeUInt32BE(valueOffset, 136 + index * 12);
    components.forEach((value, axis) => profile.writeInt32BE(Math.round(value * 0x1_0000), valueOffset + 8 + axis * 4));
  });
  const header = Buffer.from([0xff, 0xe2, 0, 16 + profile.length, ...Buffer.from("ICC_PROFILE\0"), 1, 1]);
  // Skia's encoder writes an sRGB profile after the first segment, and the first profile in a file applies.
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]));
}

export function createScenePhoto(id: string, overrides: Partial<ScenePhoto> = {}): ScenePhoto {
  const createImage = (name: string) => ({ key: `${id}/${name}`, url: "" });
  const images = {
    thumbnail: createImage("thumbnail"),
    preview: createImage("preview"),
    original: createImage("original"),
  };
  return { id, width: 400, height: 300, cropOffset: 0.5, items: [], ...images, ...overrides };
}

/** Unless `options` has a `readImage`, each photo has the colour that its ID names. */
export async function renderContent(scene: Scene, options: Partial<Parameters<typeof renderScene>[1]> = {}) {
  return renderScene(scene, {
    longEdge: Math.max(scene.size.width, scene.size.height),
    resources: await loadRenderResources(fontSource),
    readImage: async ({ id }) => createStripedJpeg(40, 30, [id]),
    ...options,
  });
}

export async function renderPixels(...parameters: Parameters<typeof renderContent>): Promise<DecodedImage> {
  return decodeImage(await renderContent(...parameters));
}

/** Waits until the fake share sheet or photo library has received a file, and returns its content. */
export async function waitForImageFile(uris: string[]): Promise<Uint8Array> {
  await waitUntil(() => expect(uris).toHaveLength(1));
  return readFileUri(uris[0]!);
}
