import { router } from "expo-router";
import { View } from "react-native";

import { PhotoTile } from "@/components/albums/photo-tile";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { NoticeSheet } from "@/components/ui/notice-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useConfirmedAction } from "@/hooks/use-action";
import { useDoodledDrafts } from "@/hooks/use-daily-card";
import { usePhoto } from "@/hooks/use-photo";
import { type Day, formatDay } from "@/utils/local-dates";
import { formatCount } from "@/utils/text";

export function DraftsSheet() {
  const drafts = useDoodledDrafts();
  if (drafts.length === 0) {
    return <NoticeSheet title="No drafts" subtitle="Cards you doodle on wait here." />;
  }
  return (
    <Sheet title="Drafts" subtitle="Only on this phone until kept.">
      <ListGroup isRaised>
        {drafts.map(({ day, photoId }) => (
          <DraftRow key={photoId} day={day} photoId={photoId} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function DraftRow({ day, photoId }: { day: Day; photoId: string }) {
  const { sync } = useAccount();
  const { photo, items } = usePhoto(photoId);
  const title = `Card of ${formatDay(day, "MMM D")}`;
  const discardDraft = useConfirmedAction(
    () => ({
      title: "Discard this draft?",
      message: `Your ${formatCount(items.length, "doodle")} will be deleted. The photo stays in your camera roll.`,
      confirmLabel: "Discard",
    }),
    () => sync.discardDraft(photoId),
  );
  return (
    <View className="flex-row items-center pr-1.5">
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={formatCount(items.length, "doodle")}
          leading={
            <View className="size-14 overflow-hidden rounded-lg">
              {photo && <PhotoTile photo={photo} items={items} />}
            </View>
          }
          onPress={() => router.replace(`/photos/${photoId}`)}
        />
      </View>
      <IconButton icon="delete" label={`Discard ${title}`} variant="quiet" onPress={() => discardDraft.mutate()} />
    </View>
  );
}
