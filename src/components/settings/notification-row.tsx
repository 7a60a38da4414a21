import { Switch } from "react-native";

import { ListRow } from "@/components/ui/list-group";
import { useAccount, useCurrentUser } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { usePermission } from "@/hooks/use-permission";
import { colors } from "@/utils/colors";

import { PermissionRow } from "./permission-row";

const ROW_PROPS = { title: "Notifications", icon: "notifications", iconColor: "success" } as const;

/** The phone's permission first, and once that is granted the account's own switch. */
export function NotificationRow() {
  const account = useAccount();
  const { areNotificationsEnabled } = useCurrentUser();
  const { status } = usePermission("notifications");
  const setEnabled = useAction((isEnabled: boolean) => account.updateUser({ areNotificationsEnabled: isEnabled }));

  if (status !== "granted") {
    return <PermissionRow kind="notifications" {...ROW_PROPS} />;
  }
  return (
    <ListRow
      {...ROW_PROPS}
      subtitle="Posters and reminders"
      trailing={
        <Switch
          accessible
          role="switch"
          aria-label="Notifications"
          value={setEnabled.isPending ? setEnabled.variables : areNotificationsEnabled}
          onValueChange={(isEnabled) => setEnabled.mutate(isEnabled)}
          thumbColor={colors.foreground}
          trackColor={{ false: colors.border, true: colors.primary }}
        />
      }
    />
  );
}
