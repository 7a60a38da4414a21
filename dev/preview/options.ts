import type { TestLogin } from "../dev-api";
import type { FakePermissions } from "../permissions.fake";
import type { createFakePhotoLibrary } from "../photo-library.fake";

/** End-to-end tests set `globalThis.previewOptions` before the page loads. */
export interface PreviewOptions {
  apiUrl?: string;
  /** Skips the test-login picker. */
  login?: TestLogin;
  permissions?: Partial<FakePermissions["statuses"]>;
  photoLibrary?: Partial<Parameters<typeof createFakePhotoLibrary>[0]>;
}

declare global {
  var previewOptions: PreviewOptions | undefined;
}

export const options: PreviewOptions = globalThis.previewOptions ?? {};
