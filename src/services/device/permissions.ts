import { Camera } from "expo-camera";
import { MediaLibrary } from "expo-media-library";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";

import type { PermissionKind, Permissions, PermissionStatus } from "@/services/interfaces/permissions";

interface PermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
  accessPrivileges?: "all" | "limited" | "none";
}

const MODULES: Record<PermissionKind, Record<"get" | "request", () => Promise<PermissionResponse>>> = {
  camera: { get: () => Camera.getCameraPermissionsAsync(), request: () => Camera.requestCameraPermissionsAsync() },
  photos: {
    get: () => MediaLibrary.getPermissions(false, ["photo"]),
    request: () => MediaLibrary.requestPermissions(false, ["photo"]),
  },
  savePhotos: {
    get: () => MediaLibrary.getPermissions(true, ["photo"]),
    request: () => MediaLibrary.requestPermissions(true, ["photo"]),
  },
  notifications: {
    get: () => Notifications.getPermissionsAsync(),
    async request() {
      // Android shows no prompt until a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync("default", {
        name: "Posters and reminders",
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return Notifications.requestPermissionsAsync();
    },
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
