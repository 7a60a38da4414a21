import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";

import { deviceCamera, devicePhotoPicker } from "./camera";

jest.mock("expo-camera", () => ({ CameraView: jest.fn(() => null) }));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

test("a scanned QR code is reported as its text", async () => {
  const onCodeScanned = jest.fn();
  await render(<deviceCamera.Viewfinder facing="back" flash="off" onError={jest.fn()} onCodeScanned={onCodeScanned} />);
  CameraView.mock.lastCall[0].onBarcodeScanned({ type: "qr", data: "K7M2QX9D" });
  expect(onCodeScanned.mock.calls).toEqual([["K7M2QX9D"]]);
});

test("a cancelled picker gives no photos", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await devicePhotoPicker.pickPhotos(4)).toEqual([]);
});
