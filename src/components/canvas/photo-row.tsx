import { router } from "expo-router";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import type { OpenPhoto } from "@/hooks/canvas/use-canvas-editor";
import type { Playback } from "@/hooks/canvas/use-playback";
import { useSyncValue } from "@/hooks/use-account";

import { ControlRow, RowText } from "./control-row";
import { KeepButton } from "./keep-button";
import { Stepper } from "./stepper";

interface PhotoRowProps {
  openPhoto: OpenPhoto;
  playback: Playback;
  canCrop: boolean;
  onStepPhoto: (step: 1 | -1) => void;
}

export function PhotoRow({ openPhoto: { photo, album, kind, items }, playback, canCrop, onStepPhoto }: PhotoRowProps) {
  const sharedPhotos = useSyncValue((sync) => sync.getSharedPhotos());
  const sharedBy = kind === "shared" && sharedPhotos.find((shared) => shared.photo.id === photo.id)?.sharedBy;
  const photoCount = album?.photos.length ?? 0;
  return (
    <ControlRow>
      <View className="w-11">
        {canCrop && (
          <IconButton
            icon="crop"
            label="Move the crop"
            onPress={() => router.push({ pathname: "/crop/[photoId]", params: { photoId: photo.id } })}
          />
        )}
      </View>
      <View className="flex-1 flex-row justify-center">
        {kind === "draft" && <KeepButton photoId={photo.id} />}
        {sharedBy && <RowText>{`Shared by ${sharedBy.displayName}`}</RowText>}
        {kind === "album" && album && photoCount > 1 && (
          <Stepper noun="photo" onStep={onStepPhoto}>
            <RowText className="min-w-14 font-semibold">{`${album.photos.findIndex(({ id }) => id === photo.id) + 1} of ${photoCount}`}</RowText>
          </Stepper>
        )}
      </View>
      {playback.content ? (
        <IconButton icon="stop" label="Stop" variant="primary" onPress={playback.stopPlayback} />
      ) : (
        <IconButton
          icon="play"
          label="Play the doodles"
          disabled={items.length === 0}
          onPress={playback.startPlayback}
        />
      )}
    </ControlRow>
  );
}
