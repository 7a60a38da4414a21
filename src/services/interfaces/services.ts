import type { Client } from "@/services/api/generated/client";

import type { Billing } from "./billing";
import type { Camera, PhotoPicker } from "./camera";
import type { Feedback } from "./feedback";
import type { FileStore } from "./files";
import type { IdentityProvider } from "./identity";
import type { ImageConverter } from "./image-converter";
import type { Navigation } from "./navigation";
import type { AppLifecycle, Network } from "./network";
import type { Notifications } from "./notifications";
import type { Permissions } from "./permissions";
import type { PhotoLibrary } from "./photo-library";
import type { Sharing } from "./sharing";
import type { SecureStore, SqlDatabase } from "./storage";

/** Everything that the app takes from the phone. The entry point passes one implementation to `AppRoot`. */
export interface Services {
  apiUrl: string;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  /** The phone's IANA timezone. */
  getTimezone(): string;
  createUuid(): string;
  /** `api` is the signed-in account's client. */
  createBilling(api: Client): Billing;
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Reads a bundled asset, such as a font, by the value that importing it gives. */
  readAsset(assetModule: number): Promise<Uint8Array>;
  /** Font files for the scripts and emoji that Skia cannot find among the system fonts. A phone needs none. */
  readFallbackFonts(): Promise<Uint8Array[]>;
  secureStore: SecureStore;
  files: FileStore;
  network: Network;
  lifecycle: AppLifecycle;
  identity: IdentityProvider;
  permissions: Permissions;
  camera: Camera;
  photoPicker: PhotoPicker;
  photoLibrary: PhotoLibrary;
  imageConverter: ImageConverter;
  sharing: Sharing;
  feedback: Feedback;
  notifications: Notifications;
  navigation: Navigation;
}
