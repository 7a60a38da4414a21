import { randomUUID } from "expo-crypto";
import { getCalendars } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";

import { createServerBilling } from "@/services/billing/server-billing";
import type { Services } from "@/services/interfaces/services";

import { deviceCamera, devicePhotoPicker } from "./camera";
import { deviceFeedback } from "./feedback";
import { deviceFiles, readDeviceAsset } from "./files";
import { createGoogleIdentityProvider } from "./identity";
import { deviceImageConverter } from "./image-converter";
import { deviceNavigation } from "./navigation";
import { deviceLifecycle, deviceNetwork } from "./network";
import { deviceNotifications } from "./notifications";
import { devicePermissions } from "./permissions";
import { devicePhotoLibrary } from "./photo-library";
import { deviceSecureStore } from "./secure-store";
import type { AppSettings } from "./settings";
import { deviceSharing } from "./sharing";

export function createDeviceServices({ apiUrl, googleClientId }: AppSettings): Services {
  return {
    apiUrl,
    getCurrentTime: Date.now,
    getTimezone: () => getCalendars()[0].timeZone ?? "UTC",
    createUuid: randomUUID,
    createBilling: createServerBilling,
    openDatabase: (name) => openDatabaseAsync(name),
    readAsset: readDeviceAsset,
    readFallbackFonts: async () => [],
    secureStore: deviceSecureStore,
    files: deviceFiles,
    network: deviceNetwork,
    lifecycle: deviceLifecycle,
    identity: createGoogleIdentityProvider({ apiUrl, clientId: googleClientId }),
    permissions: devicePermissions,
    camera: deviceCamera,
    photoPicker: devicePhotoPicker,
    photoLibrary: devicePhotoLibrary,
    imageConverter: deviceImageConverter,
    sharing: deviceSharing,
    feedback: deviceFeedback,
    notifications: deviceNotifications,
    navigation: deviceNavigation,
  };
}
