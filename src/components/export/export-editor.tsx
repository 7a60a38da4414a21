import { useState } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { useAccount, useCurrentUser } from "@/hooks/use-account";
import { useShareDoodleLink } from "@/hooks/use-doodle-link";
import { useHasMissingDoodles } from "@/hooks/use-exports";
import { type OutputTarget, useImageOutput } from "@/hooks/use-image-output";
import { useServices } from "@/hooks/use-services";
import { useSyncStatus } from "@/hooks/use-sync-status";
import type { PaperThemeName } from "@/rendering/paper";
import type { ExportFormat, ExportResolution } from "@/services/api/types";
import { runInBackground } from "@/services/background-task";
import { ensureDoodleLink } from "@/services/exports/doodle-link";
import { createExportFile } from "@/services/exports/export-files";
import { createAlbumKeepsake, FORMAT_LABELS } from "@/services/exports/keepsake";
import type { ItemsByPhotoId } from "@/services/sync/state";
import type { AlbumView } from "@/services/sync/types";

import { ExportPhotoPicker, ThemePicker } from "./format-options";
import { KeepsakePreview } from "./keepsake-preview";
import { OutputButtons } from "./output-buttons";
import { ResolutionPicker } from "./resolution-picker";

const FORMAT_OPTIONS = (["photo", "collage", "scrapbook"] as const).map((value) => ({
  value,
  label: FORMAT_LABELS[value],
}));

/** `album` has a full grid. */
export function ExportEditor({ album, itemsByPhotoId }: { album: AlbumView; itemsByPhotoId: ItemsByPhotoId }) {
  const services = useServices();
  const account = useAccount();
  const { isPremium } = useCurrentUser();
  const output = useImageOutput();
  const [format, setFormat] = useState<ExportFormat>("collage");
  const [themeName, setThemeName] = useState<PaperThemeName>("cream");
  const [selectedPhotoId, setSelectedPhotoId] = useState<string>();
  const [selectedResolution, setSelectedResolution] = useState<ExportResolution>("high");
  const [linkedPhotoId, setLinkedPhotoId] = useState<string>();

  // A member can remove the selected photo, and a plan can lapse, while this screen is open.
  const photoId = (album.photos.find(({ id }) => id === selectedPhotoId) ?? album.photos[0])?.id ?? "";
  const resolution = isPremium ? selectedResolution : "standard";
  const keepsake = createAlbumKeepsake(album, itemsByPhotoId, { format, photoId, themeName });

  function startOutput(target: OutputTarget): void {
    output.outputImage(target, async (controls) => {
      const file = await createExportFile({ services, account }, { keepsake, resolution, albumId: album.id }, controls);
      if (target === "share" && format === "photo") {
        runInBackground(ensureDoodleLink(account, photoId).then(() => setLinkedPhotoId(photoId)));
      }
      return file;
    });
  }

  return (
    <View className="flex-1 gap-2.5 px-4">
      <OfflineNotice album={album} />
      <KeepsakePreview keepsake={keepsake} />
      {format === "photo" && linkedPhotoId === photoId && <DoodleLinkBanner photoId={photoId} />}
      {format === "photo" && <ExportPhotoPicker photos={album.photos} value={photoId} onChange={setSelectedPhotoId} />}
      {format === "scrapbook" && <ThemePicker value={themeName} onChange={setThemeName} />}
      <SegmentedControl label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      <ResolutionPicker value={resolution} isPremium={isPremium} onChange={setSelectedResolution} />
      <OutputButtons output={output} onPress={startOutput} />
    </View>
  );
}

function OfflineNotice({ album }: { album: AlbumView }) {
  const { isOffline } = useSyncStatus();
  const hasMissingDoodles = useHasMissingDoodles(album);
  if (hasMissingDoodles) {
    return (
      <Banner
        icon="offline"
        color="warning"
        message="Some doodles aren't on this phone yet. Go online to include them."
      />
    );
  }
  return isOffline && <Banner icon="offline" color="warning" message="Offline. Exports still work." />;
}

/** A share sheet cannot reliably carry both an image and a link, so the link is a second action. */
function DoodleLinkBanner({ photoId }: { photoId: string }) {
  const shareLink = useShareDoodleLink(photoId);
  return (
    <Banner
      icon="link"
      color="primary"
      message="Let friends doodle"
      action={{ label: "Send link", onPress: () => shareLink.mutate() }}
    />
  );
}
