import dayjs from "dayjs";
import { Image } from "expo-image";
import { router } from "expo-router";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { PastExport } from "@/hooks/use-exports";
import { useImageUri } from "@/hooks/use-image-uri";
import { EXPORT_LONG_EDGES } from "@/services/exports/export-files";
import { FORMAT_LABELS } from "@/services/exports/keepsake";
import { mergeClassNames } from "@/utils/class-names";

function formatExportDate({ createdAt }: PastExport): string {
  return dayjs(createdAt).format("MMM D, YYYY");
}

export function formatExportDetails(pastExport: PastExport): string {
  return `${formatExportDate(pastExport)} · ${EXPORT_LONG_EDGES[pastExport.resolution]} px`;
}

export function PastExportTile({ albumId, pastExport }: { albumId: string; pastExport: PastExport }) {
  const { id, format, thumbnail, isUploaded } = pastExport;
  const uri = useImageUri(thumbnail);
  const details = isUploaded ? formatExportDetails(pastExport) : "Waiting to upload";
  return (
    <PressableScale
      aria-label={`${FORMAT_LABELS[format]}, ${details}`}
      className="gap-2 p-1.5 pb-3"
      onPress={() => router.push({ pathname: "/exports/[exportId]", params: { albumId, exportId: id } })}
    >
      <Card className="aspect-4/5 items-center justify-center p-3">
        {uri ? (
          <Image
            source={uri}
            recyclingKey={id}
            cachePolicy="memory"
            contentFit="contain"
            style={{ width: "100%", height: "100%" }}
          />
        ) : (
          <Icon name="photo" size={28} color="muted" />
        )}
      </Card>
      <View className="px-1">
        <AppText variant="detail" className="font-semibold">
          {FORMAT_LABELS[format]}
        </AppText>
        <AppText variant="caption" className={mergeClassNames(isUploaded ? "text-muted" : "text-warning")}>
          {isUploaded ? formatExportDate(pastExport) : details}
        </AppText>
      </View>
    </PressableScale>
  );
}
