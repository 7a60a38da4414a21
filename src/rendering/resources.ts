import { type Fonts, type FontSource, loadFonts } from "./fonts";

/** Everything that the draw functions need and cannot create synchronously. */
export interface RenderResources {
  fonts: Fonts;
}

const resourcesBySource = new WeakMap<FontSource, Promise<RenderResources>>();

/** Loads once for each `services` object. A failed load is repeated by the next call. */
export function loadRenderResources(services: FontSource): Promise<RenderResources> {
  let resources = resourcesBySource.get(services);
  if (!resources) {
    resources = loadFonts(services).then((fonts) => ({ fonts }));
    resourcesBySource.set(services, resources);
    resources.catch(() => resourcesBySource.delete(services));
  }
  return resources;
}
