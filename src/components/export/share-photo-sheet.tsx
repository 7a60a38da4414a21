import { ActivityIndicator, useWindowDimensions, View } from "react-native";

import { AlbumsButton } from "@/components/navigation/albums-button";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton } from "@/components/ui/skeleton";
import { openPremium } from "@/hooks/open-premium";
import { useAccount, useCurrentUser } from "@/hooks/use-account";
import { useRevokeDoodleLink, useShareDoodleLink } from "@/hooks/use-doodle-link";
import { type ImageOutput, type OutputTarget, useImageOutput } from "@/hooks/use-image-output";
import { type PhotoState, usePhoto } from "@/hooks/use-photo";
import { useServices } from "@/hooks/use-services";
import type { ScenePhoto } from "@/rendering/render-scene";
import { createExportFile, createFullResolutionFile } from "@/services/exports/export-files";
import { createPhotoKeepsake } from "@/services/exports/keepsake";
import { keepInReplayAlbum } from "@/services/replay/replay-album";
import { colors } from "@/utils/colors";

import { KeepsakePreview } from "./keepsake-preview";
import { OutputButtons } from "./output-buttons";

const PREVIEW_SCREEN_FRACTION = 0.24;

export function SharePhotoSheet({ photoId }: { photoId: string }) {
  const { photo, items, areItemsLoaded, kind, album } = usePhoto(photoId);
  if (!photo) {
    return <Sheet title="This photo isn't available" footer={<AlbumsButton />} />;
  }
  // The options stay mounted while the doodles load, because keeping a draft reloads them in the middle of a share.
  return (
    <SharePhotoOptions photo={{ ...photo, items }} isLoaded={areItemsLoaded} kind={kind} ownerId={album?.ownerId} />
  );
}

interface SharePhotoOptionsProps {
  photo: ScenePhoto;
  isLoaded: boolean;
  kind: PhotoState["kind"];
  ownerId?: string;
}

function SharePhotoOptions({ photo, isLoaded, kind, ownerId }: SharePhotoOptionsProps) {
  const services = useServices();
  const account = useAccount();
  const output = useImageOutput();
  const shareLink = useShareDoodleLink(photo.id);
  const revokeLink = useRevokeDoodleLink(photo.id, ownerId === account.userId);
  const previewHeight = useWindowDimensions().height * PREVIEW_SCREEN_FRACTION;
  const keepsake = createPhotoKeepsake(photo);

  function startOutput(target: OutputTarget): void {
    output.outputImage(target, async (controls) => {
      const file = await createExportFile(
        { services, account },
        { keepsake, resolution: "standard", albumId: null },
        controls,
      );
      // Saving to the photo library sends nothing, so only sharing turns a draft into an upload.
      if (kind === "draft" && target === "share") {
        await keepInReplayAlbum(account, photo.id);
      }
      return file;
    });
  }

  return (
    <Sheet
      title="Share photo"
      subtitle={kind === "draft" ? "Sharing also keeps it in your Replay album." : undefined}
      footer={<OutputButtons output={output} disabled={!isLoaded} onPress={startOutput} />}
    >
      <View style={{ height: previewHeight }}>
        {isLoaded ? <KeepsakePreview keepsake={keepsake} isCompact /> : <Skeleton className="flex-1 bg-raised" />}
      </View>
      {kind !== "shared" && (
        <ListGroup isRaised>
          <ListRow
            icon="link"
            title="Send a doodle link"
            subtitle="Friends draw on just this photo."
            trailing={shareLink.isPending && <ActivityIndicator aria-label="Making the link" color={colors.muted} />}
            disabled={shareLink.isPending}
            onPress={() => shareLink.mutate()}
          />
          <FullResolutionRow photo={photo} isLoaded={isLoaded} output={output} />
          {kind === "album" && (
            <ListRow
              icon="linkOff"
              title="Turn off the doodle link"
              isDestructive
              disabled={revokeLink.isPending}
              onPress={() => revokeLink.mutate()}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}

function FullResolutionRow({ photo, isLoaded, output }: { photo: ScenePhoto; isLoaded: boolean; output: ImageOutput }) {
  const services = useServices();
  const account = useAccount();
  const { isPremium } = useCurrentUser();
  const { original } = photo;
  const planNote = isPremium ? undefined : "Included in Premium.";

  function saveFullResolution(): void {
    if (!isPremium) {
      openPremium("export", "replace");
    } else if (original) {
      output.outputImage("save", (controls) =>
        createFullResolutionFile({ services, account }, photo, original, controls),
      );
    }
  }

  return (
    <ListRow
      icon="save"
      iconColor="premium"
      title="Save in full resolution"
      subtitle={original ? planNote : "The original isn't available."}
      trailing={!isPremium && original && <Icon name="lock" size={18} color="premium" />}
      disabled={!original || !isLoaded || output.progress !== null}
      onPress={saveFullResolution}
    />
  );
}
