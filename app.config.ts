import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.gridoodle.app";
const BACKGROUND_COLOR = "#000000";
const CAMERA_PURPOSE =
  "Gridoodle uses the camera to take photos for your albums and to scan your friends' invite codes.";
const PHOTOS_PURPOSE = "Gridoodle shows your photos in Replay. They stay on this phone unless you add one to an album.";

/** The server's host, which opens invite links, doodle links and the sign-in callback in the app. */
const linkHosts = process.env.EXPO_PUBLIC_API_URL ? [new URL(process.env.EXPO_PUBLIC_API_URL).host] : [];

const COLLECTED_DATA_TYPES = ["Name", "EmailAddress", "UserID", "DeviceID", "PhotosorVideos", "OtherUserContent"];

/** Apple's required-reason APIs that React Native and the Expo modules call, with the reason codes. */
const ACCESSED_APIS = {
  UserDefaults: "CA92.1",
  FileTimestamp: "C617.1",
  SystemBootTime: "35F9.1",
  DiskSpace: "E174.1",
};

/** `assetDirectory` is relative to the Expo project: the root for a release, `dev/` for the dev entry. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: "Gridoodle",
    slug: "gridoodle",
    scheme: "gridoodle",
    version: "0.1.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
        })),
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // A cloud backup would copy unsent photos and daily-card drafts off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/logo.png`,
        monochromeImage: `${assetDirectory}/logo-monochrome.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
      intentFilters: linkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: ["/join/", "/d/", "/auth/google/callback"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
      })),
    },
    plugins: [
      "expo-router",
      "expo-sqlite",
      "expo-web-browser",
      [
        "expo-splash-screen",
        { image: `${assetDirectory}/logo.png`, imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
      ],
      // The interface is in English. A right-to-left layout would also mirror the grid, the crops and the dial.
      ["expo-localization", { supportsRTL: false }],
      ["expo-secure-store", { faceIDPermission: false }],
      ["expo-camera", { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
      [
        "expo-image-picker",
        { cameraPermission: CAMERA_PURPOSE, photosPermission: PHOTOS_PURPOSE, microphonePermission: false },
      ],
      [
        "expo-media-library",
        {
          photosPermission: PHOTOS_PURPOSE,
          savePhotosPermission: "Gridoodle saves your collages and posters to your photos.",
          granularPermissions: ["photo"],
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      [
        "expo-notifications",
        { icon: `${assetDirectory}/logo-monochrome.png`, color: "#FF7AAE", defaultChannel: "default" },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
  };
}

export default createAppConfig("./assets/images");
