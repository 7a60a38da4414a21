import { Camera } from "expo-camera";
import { MediaLibrary } from "expo-media-library";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { devicePermissions } from "./permissions";

jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-media-library", () => ({ MediaLibrary: { getPermissions: jest.fn(), requestPermissions: jest.fn() } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  [{ granted: true, canAskAgain: true, accessPrivileges: "all" }, "granted"],
  [{ granted: true, canAskAgain: true, accessPrivileges: "limited" }, "limited"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the photo permission %j is %s", async (response, expectedStatus) => {
  MediaLibrary.getPermissions.mockResolvedValue(response);
  expect(await devicePermissions.getStatus("photos")).toBe(expectedStatus);
});

test("a refused prompt is denied even where the system would ask again", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await devicePermissions.requestAccess("camera")).toBe("denied");
});

test("saving asks for write-only access to photos", async () => {
  MediaLibrary.requestPermissions.mockResolvedValue({ granted: true });
  await devicePermissions.requestAccess("savePhotos");
  expect(MediaLibrary.requestPermissions).toHaveBeenCalledWith(true, ["photo"]);
});

test("saving on Android 11 is granted without a prompt", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(30);
  MediaLibrary.requestPermissions.mockResolvedValue({ granted: false });
  expect(await devicePermissions.requestAccess("savePhotos")).toBe("granted");
});

test("the notification channel exists where the system grants without a prompt", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await devicePermissions.getStatus("notifications");
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("default", { name: "Posters and reminders" });
});

test("the notification channel exists before the prompt", async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length === 1,
  }));
  expect(await devicePermissions.requestAccess("notifications")).toBe("granted");
});
