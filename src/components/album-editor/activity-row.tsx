import { router } from "expo-router";

import { AppText } from "@/components/ui/app-text";
import { AvatarStack } from "@/components/ui/avatar";
import { PressableScale } from "@/components/ui/pressable-scale";
import type { Viewer } from "@/services/api/generated";
import type { AlbumView } from "@/services/sync/types";
import { getViewingPeople } from "@/utils/album-people";
import { formatActivity } from "@/utils/album-text";

export function ActivityRow({ album, viewers }: { album: AlbumView; viewers: readonly Viewer[] }) {
  const getNames = (group: readonly Viewer[]) => getViewingPeople(album, group).map((person) => person.displayName);
  const activity = formatActivity(
    getNames(viewers.filter((viewer) => viewer.photoId !== null)),
    getNames(viewers),
    album.members.length,
  );
  return (
    <PressableScale
      aria-label={`Members. ${activity}`}
      onPress={() => router.push(`/members/${album.id}`)}
      className="min-h-11 flex-row items-center gap-2"
    >
      <AvatarStack people={album.members} maxCount={5} />
      <AppText variant="detail" numberOfLines={2} className="flex-1 text-muted">
        {activity}
      </AppText>
    </PressableScale>
  );
}
