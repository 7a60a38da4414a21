import { Image } from "expo-image";
import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";

import type { Camera, PhotoPicker, ViewfinderProps } from "@/services/interfaces/camera";

export interface FakeCamera extends Camera {
  /** Holds a QR code with `text` in front of the camera. */
  showCode(text: string): void;
}

/** A camera that points at one sample photo, and at another when it is flipped. */
export function createFakeCamera(getPhotoUrls: () => Promise<string[]>): FakeCamera {
  const codeListeners = new Set<(text: string) => void>();

  function Viewfinder({ ref, facing, onReady, onError, onCodeScanned }: ViewfinderProps) {
    const [photoUrls, setPhotoUrls] = useState<string[]>([]);
    const photoUrl = photoUrls[facing === "back" ? 0 : 1];
    const handleError = useEffectEvent(onError);

    useEffect(() => {
      getPhotoUrls().then(setPhotoUrls, () => handleError());
    }, []);

    useEffect(() => {
      if (!onCodeScanned) {
        return undefined;
      }
      codeListeners.add(onCodeScanned);
      return () => void codeListeners.delete(onCodeScanned);
    }, [onCodeScanned]);

    useImperativeHandle(ref, () => ({
      takePhoto: async () => URL.createObjectURL(await (await fetch(photoUrl ?? "")).blob()),
    }));

    return <Image source={photoUrl} onLoad={onReady} style={StyleSheet.absoluteFill} />;
  }

  return { Viewfinder, showCode: (text) => codeListeners.forEach((listener) => listener(text)) };
}

/** The browser's file chooser in place of the system photo picker. */
export const filePhotoPicker: PhotoPicker = {
  pickPhotos: (selectionLimit) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*", multiple: true });
      input.addEventListener("cancel", () => resolve([]));
      input.addEventListener("change", () =>
        resolve([...(input.files ?? [])].slice(0, selectionLimit).map((file) => URL.createObjectURL(file))),
      );
      input.click();
    }),
};
