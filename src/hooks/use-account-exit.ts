import { formatCount } from "@/utils/text";

import { useConfirmedAction } from "./use-action";
import { useSession } from "./use-session";
import { useSyncStatus } from "./use-sync-status";

export function useSignOut() {
  const { signOut } = useSession();
  const { pendingCount, refusedOperations } = useSyncStatus();
  const unsentCount = pendingCount + refusedOperations.length;

  return useConfirmedAction(
    () => ({
      title: unsentCount > 0 ? `Sign out with ${formatCount(unsentCount, "unsent change")}?` : "Sign out?",
      message:
        unsentCount > 0
          ? "Your friends can't see them yet. They stay on this phone and sync when you sign in to this account again."
          : "Your albums will be here when you sign in again.",
      confirmLabel: "Sign out",
      isDestructive: unsentCount > 0,
    }),
    signOut,
  );
}

export function useDeleteAccount() {
  const { deleteAccount } = useSession();

  return useConfirmedAction(
    () => ({
      title: "Delete your account?",
      message:
        "Your photos, doodles, posters and exports are deleted for everyone. Albums you share pass to the friend who joined first. This can't be undone.",
      confirmLabel: "Delete account",
    }),
    deleteAccount,
  );
}
