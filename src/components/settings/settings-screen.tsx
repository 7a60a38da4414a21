import { router } from "expo-router";
import { ScrollView } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Screen, useBottomPadding } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";
import { useDeleteAccount, useSignOut } from "@/hooks/use-account-exit";

import { NotificationRow } from "./notification-row";
import { PermissionRow } from "./permission-row";
import { ProfileCard } from "./profile-card";

export function SettingsScreen() {
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const paddingBottom = useBottomPadding() + 16;

  return (
    <Screen extendsToBottom>
      <TabHeader title="Settings" subtitle="Your account and this phone" />
      <SyncBanner className="mx-4 mb-3" />
      <ScrollView contentContainerClassName="gap-6 px-4" contentContainerStyle={{ paddingBottom }}>
        <ProfileCard />
        <ListGroup title="Permissions">
          <PermissionRow kind="camera" title="Camera" icon="camera" iconColor="warning" />
          <PermissionRow kind="photos" title="Photos" icon="photos" iconColor="info" />
          <NotificationRow />
        </ListGroup>
        <ListGroup title="Account">
          <ListRow
            icon="block"
            iconColor="premium"
            title="Blocked people"
            hasChevron
            onPress={() => router.push("/blocked")}
          />
          <ListRow
            icon="signOut"
            iconColor="muted"
            title="Sign out"
            disabled={signOut.isPending}
            onPress={() => signOut.mutate()}
          />
          <ListRow
            icon="delete"
            isDestructive
            title="Delete account"
            disabled={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}
