import { execFileSync } from "node:child_process";

// Introspection runs the same config plugins as `expo prebuild`, and writes no files.
const config = JSON.parse(
  execFileSync("node_modules/.bin/expo", ["config", "--type", "introspect", "--json"], { encoding: "utf8" }),
);
const { ios, android } = config._internal.modResults;

test("iOS declares purpose strings only for the camera, the photo library and the development launcher", () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("Android requests no microphone, video, audio or location permission", () => {
  const permissions = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(permissions.sort((first, second) => first.localeCompare(second))).toEqual([
    "CAMERA",
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_IMAGES",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the layout stays left to right on a phone with a right-to-left language", () => {
  expect(android.manifest.manifest.application[0].$["android:supportsRtl"]).toBe("false");
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});
