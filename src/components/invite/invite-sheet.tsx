import { router } from "expo-router";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { AppText } from "@/components/ui/app-text";
import { AvatarStack } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { NoticeSheet } from "@/components/ui/notice-sheet";
import { useIsNarrowScreen } from "@/components/ui/screen-size";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useResetInviteCode } from "@/hooks/use-album-actions";
import { useServices } from "@/hooks/use-services";
import type { AlbumView } from "@/services/sync/types";
import { formatInviteCode } from "@/utils/links";
import { formatCount } from "@/utils/text";

export function InviteSheet({ album }: { album: AlbumView }) {
  const { sharing, feedback } = useServices();
  const isOwner = album.ownerId === useAccount().userId;
  const qrCodeSize = Math.min(196, useWindowDimensions().height * 0.24);
  const isNarrowScreen = useIsNarrowScreen();
  const resetInviteCode = useResetInviteCode(album.id);
  const shareLink = useAction(() => sharing.shareText(`Join “${album.title}” on Gridoodle: ${album.inviteUrl}`));
  const copyLink = useAction(async () => {
    await sharing.copyText(album.inviteUrl);
    feedback.showToast({ kind: "success", title: "Link copied" });
  });

  if (album.isPending) {
    return (
      <NoticeSheet
        title="No invite code yet"
        subtitle="It appears as soon as this album has synced. You can add photos and doodle meanwhile."
      />
    );
  }
  return (
    <Sheet title="Invite friends" subtitle="Anyone with this code can join.">
      <View accessible role="img" aria-label="Invite QR code" className="self-center rounded-3xl bg-white p-6">
        <QRCode value={album.inviteUrl} size={qrCodeSize} color="#111111" />
      </View>
      <AppText
        selectable
        maxFontSizeMultiplier={1.2}
        aria-label={`Invite code ${album.inviteCode.split("").join(" ")}`}
        className="text-center text-title font-bold tracking-[4px]"
      >
        {formatInviteCode(album.inviteCode)}
      </AppText>
      <View className="flex-row gap-2">
        <Button
          label="Copy link"
          icon="link"
          variant="secondary"
          className="flex-1"
          onPress={() => copyLink.mutate()}
        />
        <Button label="Share" icon="share" className="flex-1" onPress={() => shareLink.mutate()} />
      </View>
      <View className="gap-1">
        <ListGroup isRaised>
          <ListRow
            leading={<AvatarStack people={album.members} maxCount={isNarrowScreen ? 3 : 4} surface="raised" />}
            title={formatCount(album.members.length, "member")}
            hasChevron
            onPress={() => router.replace(`/members/${album.id}`)}
          />
        </ListGroup>
        {isOwner && (
          <Button
            label="Reset invite code"
            variant="link"
            isCompact
            isLoading={resetInviteCode.isPending}
            onPress={() => resetInviteCode.mutate()}
          />
        )}
      </View>
    </Sheet>
  );
}
