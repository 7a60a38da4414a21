import type { ComponentProps } from "react";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-group";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";
import type { PermissionKind, PermissionStatus } from "@/services/interfaces/permissions";

const STATUS_LABELS: Record<PermissionStatus, string> = {
  undetermined: "Not asked yet",
  granted: "Allowed",
  limited: "Selected photos",
  denied: "Off",
};

export function PermissionRow({ kind, ...rowProps }: { kind: PermissionKind } & ComponentProps<typeof ListRow>) {
  const { permissions } = useServices();
  const { status, requestAccess } = usePermission(kind);
  // The phone's settings list a permission only after the app has asked for it.
  const canAsk = status === "undetermined";
  const hasAccess = status === "granted" || status === "limited";

  return (
    <ListRow
      {...rowProps}
      subtitle={status && STATUS_LABELS[status]}
      onPress={() => void (canAsk ? requestAccess() : permissions.openSettings())}
      hasChevron={hasAccess}
      trailing={
        !hasAccess && (
          <AppText
            variant="detail"
            maxFontSizeMultiplier={1.2}
            className="max-w-[36%] text-right font-semibold text-primary"
          >
            {canAsk ? "Allow" : "Open settings"}
          </AppText>
        )
      }
    />
  );
}
