import { router } from "expo-router";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useLeaveAlbum, useRemoveMember, useResetInviteCode } from "@/hooks/use-album-actions";
import { useBlockedPeople } from "@/hooks/use-blocked-people";
import type { Member } from "@/services/api/generated";
import type { AlbumView } from "@/services/sync/types";
import { formatCount } from "@/utils/text";

export function MembersSheet({ album }: { album: AlbumView }) {
  const isOwner = album.ownerId === useAccount().userId;
  const resetInviteCode = useResetInviteCode(album.id);
  const leaveAlbum = useLeaveAlbum(album);

  return (
    <Sheet title={formatCount(album.members.length, "member")} subtitle={album.title}>
      <ListGroup isRaised>
        {album.members.map((member) => (
          <MemberRow key={member.id} album={album} member={member} />
        ))}
      </ListGroup>
      <ListGroup isRaised>
        <ListRow
          icon="invite"
          title="Invite friends"
          hasChevron
          onPress={() => router.replace(`/invite/${album.id}`)}
        />
        {isOwner && !album.isPending && (
          <ListRow icon="retry" iconColor="info" title="Reset invite code" onPress={() => resetInviteCode.mutate()} />
        )}
        {album.members.length > 1 && (
          <ListRow icon="signOut" isDestructive title="Leave album" onPress={() => leaveAlbum.mutate()} />
        )}
      </ListGroup>
    </Sheet>
  );
}

function MemberRow({ album, member }: { album: AlbumView; member: Member }) {
  const { userId } = useAccount();
  const removeMember = useRemoveMember(album.id);
  const isBlocked = useBlockedPeople().blockedPeople.some(({ id }) => id === member.id);
  const isCurrentUser = member.id === userId;
  const details = [isCurrentUser && "You", member.role === "owner" && "Owner", isBlocked && "Blocked"].filter(Boolean);

  return (
    <ListRow
      leading={<Avatar person={member} size={34} />}
      title={member.displayName}
      subtitle={details.length > 0 ? details.join(" · ") : undefined}
      trailing={
        !isCurrentUser && (
          <View className="-my-2 -mr-2 flex-row">
            {album.ownerId === userId && (
              <IconButton
                icon="removeMember"
                label={`Remove ${member.displayName}`}
                variant="quiet"
                onPress={() => removeMember.mutate(member)}
              />
            )}
            <IconButton
              icon="report"
              label={`Report or block ${member.displayName}`}
              variant="quiet"
              onPress={() => router.replace({ pathname: "/report", params: { albumId: album.id, userId: member.id } })}
            />
          </View>
        )
      }
    />
  );
}
