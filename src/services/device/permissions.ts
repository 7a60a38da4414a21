import { Camera } from "expo-camera";
import { MediaLibrary } from "expo-media-library";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { PermissionKind, Permissions, PermissionStatus } from "@/services/interfaces/permissions";

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
  accessPrivileges?: "all" | "limited" | "none";
}

const ANDROID_11_API_LEVEL = 30;

/** From Android 11, saving needs no permission. On 11 and 12 the module would still ask to read the whole library. */
function getImplicitSaveGrant(): PermissionResponse | null {
  const isGranted = Platform.OS === "android" && Platform.Version >= ANDROID_11_API_LEVEL;
  return isGranted ? { granted: true, canAskAgain: true } : null;
}

/** Android 13 shows no prompt until a channel exists, and older versions grant without a request. No effect on iOS. */
async function createNotificationChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync("default", {
    name: "Posters and reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

const MODULES: Record<PermissionKind, Record<"get" | "request", () => Promise<PermissionResponse>>> = {
  camera: { get: () => Camera.getCameraPermissionsAsync(), request: () => Camera.requestCameraPermissionsAsync() },
  photos: {
    get: () => MediaLibrary.getPermissions(false, ["photo"]),
    request: () => MediaLibrary.requestPermissions(false, ["photo"]),
  },
  savePhotos: {
    get: async () => getImplicitSaveGrant() ?? MediaLibrary.getPermissions(true, ["photo"]),
    request: async () => getImplicitSaveGrant() ?? MediaLibrary.requestPermissions(true, ["photo"]),
  },
  notifications: {
    get: () => createNotificationChannel().then(() => Notifications.getPermissionsAsync()),
    request: () => createNotificationChannel().then(() => Notifications.requestPermissionsAsync()),
  },
};

function getGrantedStatus({ granted, accessPrivileges }: PermissionResponse): PermissionStatus | null {
  if (accessPrivileges === "limited") {
    return "limited";
  }
  return granted ? "granted" : null;
}

export const devicePermissions: Permissions = {
  async getStatus(kind) {
    const response = await MODULES[kind].get();
    // After a first refusal Android can still ask, which is a shorter path than the phone's settings.
    return getGrantedStatus(response) ?? (response.canAskAgain ? "undetermined" : "denied");
  },
  requestAccess: async (kind) => getGrantedStatus(await MODULES[kind].request()) ?? "denied",
  openSettings: () => Linking.openSettings(),
};
