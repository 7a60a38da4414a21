import { Asset } from "expo-asset";
import { router } from "expo-router";
import { openDatabaseAsync } from "expo-sqlite";

import type { Services } from "@/services/interfaces/services";

import { createFakeBilling } from "../billing.fake";
import { fetchSamplePhotoUrls, getDevApiUrl } from "../dev-api";
import { DevRoot } from "../dev-root";
import { createFakeFileStore } from "../files.fake";
import { createFakeIdentityProvider } from "../identity.fake";
import { createFakeNotifications } from "../notifications.fake";
import { createFakePermissions } from "../permissions.fake";
import { createFakePhotoLibrary } from "../photo-library.fake";
import { createFakeSharing } from "../sharing.fake";
import { createFakeCamera, filePhotoPicker } from "./camera";
import { readFallbackFonts } from "./fallback-fonts";
import { FeedbackOverlays, previewFeedback } from "./feedback";
import { previewImageConverter } from "./image-converter";
import { previewNavigation } from "./navigation";
import { previewLifecycle, previewNetwork } from "./network";
import { options } from "./options";
import { persistFile, storedFiles } from "./stored-files";

const apiUrl = options.apiUrl ?? getDevApiUrl(location.hostname);
const createUuid = () => crypto.randomUUID();
const getPhotoUrls = () => fetchSamplePhotoUrls(apiUrl);

const fakes = {
  billing: createFakeBilling(createUuid),
  camera: createFakeCamera(getPhotoUrls),
  notifications: createFakeNotifications(),
  permissions: createFakePermissions(options.permissions),
  photoLibrary: createFakePhotoLibrary({ imageUris: getPhotoUrls, ...options.photoLibrary }),
  sharing: createFakeSharing(),
};

// End-to-end tests drive and inspect the fakes through this global.
Object.assign(globalThis, { preview: { ...fakes, router } });

const services: Services = {
  ...fakes,
  apiUrl,
  getCurrentTime: () => Date.now(),
  getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  createUuid,
  createBilling: fakes.billing.createBilling,
  openDatabase: (name) => openDatabaseAsync(name),
  readAsset: async (assetModule) => (await fetch(Asset.fromModule(assetModule).uri)).bytes(),
  readFallbackFonts,
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  files: createFakeFileStore({
    fetch: previewNetwork.fetch,
    files: storedFiles,
    createUri: (blob) => URL.createObjectURL(blob),
    persistFile,
  }),
  network: previewNetwork,
  lifecycle: previewLifecycle,
  identity: createFakeIdentityProvider(apiUrl, options.login),
  photoPicker: filePhotoPicker,
  imageConverter: previewImageConverter,
  feedback: previewFeedback,
  navigation: previewNavigation,
};

export default function PreviewShell() {
  return (
    <DevRoot services={services}>
      <FeedbackOverlays />
    </DevRoot>
  );
}
