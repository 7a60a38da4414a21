import { router } from "expo-router";
import { View } from "react-native";

import { PhotoTile } from "@/components/albums/photo-tile";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-group";
import { NoticeSheet } from "@/components/ui/notice-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useAction, useConfirmedAction } from "@/hooks/use-action";
import { useSyncStatus } from "@/hooks/use-sync-status";
import { getErrorMessage } from "@/services/api/error-messages";
import type { RefusedOperation } from "@/services/sync/types";
import { formatCount } from "@/utils/text";

const SUBJECT_LABELS: Record<Exclude<RefusedOperation["subject"], "doodle">, string> = {
  album: "New album",
  join: "Invite",
  photo: "Photo",
  original: "Full-size photo",
  edit: "Album change",
  export: "Export",
};

export function UnsentSheet() {
  const { refusedOperations } = useSyncStatus();
  if (refusedOperations.length === 0) {
    return <NoticeSheet title="Nothing left to review" />;
  }
  return (
    <Sheet title="Couldn't sync" subtitle="These are safe on your phone.">
      {refusedOperations.map((operation) => (
        <RefusedOperationCard key={operation.id} operation={operation} />
      ))}
    </Sheet>
  );
}

function RefusedOperationCard({ operation }: { operation: RefusedOperation }) {
  const { sync } = useAccount();
  const { subject, photo, albumId, operationCount } = operation;
  const label = subject === "doodle" ? formatCount(operationCount, "doodle change") : SUBJECT_LABELS[subject];
  const albumTitle = albumId && sync.getAlbum(albumId)?.title;
  const retryOperation = useAction(() => sync.retryOperation(operation.id));
  const discardOperation = useConfirmedAction(
    () => ({
      title: photo ? "Discard this photo?" : "Discard this change?",
      message: photo ? "Its doodles go with it. This can't be undone." : "This can't be undone.",
      confirmLabel: "Discard",
    }),
    () => sync.discardOperation(operation.id),
  );

  return (
    <Card className="bg-raised pt-1.5">
      <ListRow
        title={albumTitle ? `${label} in “${albumTitle}”` : label}
        subtitle={getErrorMessage(operation)}
        icon="error"
        iconColor="destructive"
        leading={
          photo && (
            <View className="w-14 overflow-hidden rounded-xl">
              <PhotoTile photo={photo} />
            </View>
          )
        }
      />
      {photo && (
        <Button
          isCompact
          label="Move to another album"
          className="mx-3.5 mt-1"
          onPress={() => router.replace(`/keep/${photo.id}`)}
        />
      )}
      <View className="flex-row py-1">
        <Button
          isCompact
          label="Discard"
          variant="quiet"
          className="flex-1"
          onPress={() => discardOperation.mutate()}
        />
        <Button isCompact label="Retry" variant="link" className="flex-1" onPress={() => retryOperation.mutate()} />
      </View>
    </Card>
  );
}
