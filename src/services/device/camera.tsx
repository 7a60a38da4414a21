import { CameraView } from "expo-camera";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import { useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

import type { Camera, PhotoPicker, ViewfinderProps } from "@/services/interfaces/camera";

function Viewfinder({ ref, facing, flash, onReady, onError, onCodeScanned }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) {
        throw new Error("takePhoto was called after the camera view was unmounted");
      }
      const { uri } = await cameraRef.current.takePictureAsync({ quality: 1, exif: false });
      return uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={flash}
      mirror={facing === "front"}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={onCodeScanned && (({ data }) => onCodeScanned(data))}
    />
  );
}

export const deviceCamera: Camera = { Viewfinder };

/**
 * On iOS the picker resolves during its dismissal animation and reports no end. UIKit can ignore the dismissal of the
 * sheet below it until then.
 */
const PICKER_DISMISSAL_MS = Platform.OS === "ios" ? 500 : 0;

export const devicePhotoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
      quality: 1,
      // The image converter encodes each photo once, so the picker must not transcode it first.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
