import { router } from "expo-router";
import { View, type ViewStyle } from "react-native";

import { PhotoTile } from "@/components/albums/photo-tile";
import { AvatarStack } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { ProgressRing } from "@/components/ui/progress-ring";
import type { Person } from "@/services/api/generated";
import type { DoodleView, PhotoView, UploadState } from "@/services/sync/types";
import { getMemberColor } from "@/utils/colors";
import { formatCount } from "@/utils/text";

import { LONG_PRESS_MS } from "./draggable-cell";

interface PhotoCellProps {
  photo: PhotoView;
  items: readonly DoodleView[] | null;
  isLarge: boolean;
  viewingPeople: readonly Person[];
  outlineStyle: ViewStyle;
  onOpenMenu: () => void;
}

export function PhotoCell({ photo, items, isLarge, viewingPeople, outlineStyle, onOpenMenu }: PhotoCellProps) {
  const [firstViewer] = viewingPeople;
  const uploadLabel = photo.upload.status === "done" ? "" : ", not uploaded yet";
  return (
    <PressableScale
      aria-label={`Photo ${photo.cellIndex + 1}, ${formatCount(items?.length ?? photo.doodleCount, "doodle")}${uploadLabel}`}
      accessibilityActions={[{ name: "options", label: "Move, crop or remove" }]}
      onAccessibilityAction={onOpenMenu}
      onPress={() => router.push(`/photos/${photo.id}`)}
      // A long press belongs to the drag gesture. Handling it here keeps its release from counting as a press.
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => undefined}
    >
      <PhotoTile photo={photo} items={items} isLarge={isLarge} />
      <UploadOverlay upload={photo.upload} />
      {firstViewer && (
        <View
          className="absolute inset-0 items-end justify-end border-[3px] p-1"
          style={[outlineStyle, { borderColor: getMemberColor(firstViewer.colorIndex) }]}
        >
          <AvatarStack people={viewingPeople} size={22} maxCount={2} surface="foreground" />
        </View>
      )}
    </PressableScale>
  );
}

function UploadOverlay({ upload }: { upload: UploadState }) {
  if (upload.status === "uploading") {
    return (
      <View className="absolute inset-0 items-center justify-center bg-black/40">
        <ProgressRing fraction={upload.progress} label="Uploading" />
      </View>
    );
  }
  return (
    upload.status !== "done" && (
      <View className="absolute top-2 right-2 size-7 items-center justify-center rounded-full bg-black/70">
        <Icon name="cloudUpload" size={16} color={upload.status === "failed" ? "warning" : "foreground"} />
      </View>
    )
  );
}
