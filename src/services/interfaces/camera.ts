import type { ComponentType, Ref } from "react";

export interface CameraHandle {
  /** Resolves with the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref?: Ref<CameraHandle>;
  facing: "back" | "front";
  flash: "off" | "auto" | "on";
  onReady?: () => void;
  onError: () => void;
  /** Turns QR scanning on. Called on every frame that shows a code. */
  onCodeScanned?: (text: string) => void;
}

export interface Camera {
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PhotoPicker {
  /** Opens the system picker. Resolves with file URIs in selection order, or none when the user cancels. */
  pickPhotos(selectionLimit: number): Promise<string[]>;
}
