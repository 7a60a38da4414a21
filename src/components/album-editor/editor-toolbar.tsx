import { router } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useOpenAddSheet } from "@/hooks/use-open-add-sheet";
import type { AlbumView } from "@/services/sync/types";
import { getMissingPhotoCount } from "@/utils/grid-layout";

export function EditorToolbar({ album }: { album: AlbumView }) {
  const openAddSheet = useOpenAddSheet(album);
  const isComplete = getMissingPhotoCount(album.photoCount) === 0;
  return (
    <View className="flex-row gap-2 px-4 pt-2">
      <Button
        label="Add"
        icon={album.isReadOnly ? "lock" : "addPhoto"}
        variant={isComplete || album.isReadOnly ? "secondary" : "primary"}
        className="grow px-2"
        onPress={() => openAddSheet()}
      />
      <Button
        label="Invite"
        icon="invite"
        variant="secondary"
        className="grow px-2"
        onPress={() => router.push(`/invite/${album.id}`)}
      />
      <Button
        label="Export"
        icon="share"
        disabled={!isComplete}
        className="grow px-2"
        onPress={() => router.push(`/export/${album.id}`)}
      />
    </View>
  );
}
