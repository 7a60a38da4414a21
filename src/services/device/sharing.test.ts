import { shareAsync } from "expo-sharing";

import { deviceSharing } from "./sharing";

jest.mock("expo-media-library", () => ({}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("an image is shared with the JPEG type of both platforms, so that story apps accept it", async () => {
  await deviceSharing.shareImage("file:///poster.jpg");
  expect(shareAsync).toHaveBeenCalledWith("file:///poster.jpg", { mimeType: "image/jpeg", UTI: "public.jpeg" });
});
