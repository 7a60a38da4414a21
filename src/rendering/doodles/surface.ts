import { Skia, type SkSurface } from "@shopify/react-native-skia";

/** A transparent surface in main memory. Unlike a GPU texture, its snapshot can be drawn on another thread. */
export function createRasterSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Skia cannot create a surface of width=${width} and height=${height}`);
  }
  surface.getCanvas().clear(Skia.Color("transparent"));
  return surface;
}
