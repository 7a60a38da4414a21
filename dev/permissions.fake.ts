import type { PermissionKind, Permissions, PermissionStatus } from "@/services/interfaces/permissions";

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionKind, PermissionStatus>;
  openSettingsCount: number;
}

/** The simulated user grants every permission that is still undetermined when asked. */
export function createFakePermissions(initialStatuses: Partial<FakePermissions["statuses"]> = {}): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      camera: "undetermined",
      photos: "undetermined",
      savePhotos: "undetermined",
      notifications: "undetermined",
      ...initialStatuses,
    },
    openSettingsCount: 0,
    getStatus: async (kind) => permissions.statuses[kind],
    async requestAccess(kind) {
      if (permissions.statuses[kind] === "undetermined") {
        permissions.statuses[kind] = "granted";
      }
      return permissions.statuses[kind];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
