import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { PressableScale } from "@/components/ui/pressable-scale";
import { useElementSize } from "@/hooks/use-element-size";
import { useServices } from "@/hooks/use-services";
import type { CameraHandle, ViewfinderProps } from "@/services/interfaces/camera";
import { fitSize } from "@/utils/grid-layout";

const SENSOR_ASPECT = { width: 3, height: 4 };

const FLASH_MODES = {
  off: { icon: "flashOff", next: "auto" },
  auto: { icon: "flashAuto", next: "on" },
  on: { icon: "flashOn", next: "off" },
} as const;

interface CaptureViewProps {
  /** Stops the camera and keeps the chosen lens and flash mode for a retake. */
  isHidden: boolean;
  onCapture: (uri: string) => void;
  onError: () => void;
  onOpenLibrary: () => void;
}

export function CaptureView({ isHidden, onCapture, onError, onOpenLibrary }: CaptureViewProps) {
  const { Viewfinder } = useServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const { size, onLayout } = useElementSize();
  const [facing, setFacing] = useState<ViewfinderProps["facing"]>("back");
  const [flash, setFlash] = useState<ViewfinderProps["flash"]>("off");
  const [isReady, setIsReady] = useState(false);
  const takePhoto = useMutation({
    async mutationFn() {
      const uri = await cameraRef.current?.takePhoto();
      if (uri) {
        setIsReady(false);
        onCapture(uri);
      }
    },
    onError,
  });

  if (isHidden) {
    return null;
  }
  return (
    <>
      <View className="mx-2 flex-1 items-center justify-center" onLayout={onLayout}>
        {size && (
          <View className="overflow-hidden rounded-3xl bg-card" style={fitSize(SENSOR_ASPECT, size)}>
            <Viewfinder
              ref={cameraRef}
              facing={facing}
              flash={flash}
              onReady={() => setIsReady(true)}
              onError={onError}
            />
            <IconButton
              icon={FLASH_MODES[flash].icon}
              label={`Flash ${flash}`}
              variant="overlay"
              className="absolute top-3 right-3"
              onPress={() => setFlash(FLASH_MODES[flash].next)}
            />
          </View>
        )}
      </View>
      <View className="h-28 flex-row items-center justify-evenly">
        <IconButton icon="photos" label="Choose from library" className="size-13" onPress={onOpenLibrary} />
        <PressableScale
          aria-label="Take photo"
          disabled={!isReady || takePhoto.isPending}
          onPress={() => takePhoto.mutate()}
          className="size-20 rounded-full border-4 border-primary p-1"
        >
          <View className="flex-1 rounded-full bg-foreground" />
        </PressableScale>
        <IconButton
          icon="flipCamera"
          label="Flip camera"
          className="size-13"
          onPress={() => setFacing(facing === "back" ? "front" : "back")}
        />
      </View>
    </>
  );
}
