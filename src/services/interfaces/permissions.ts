export type PermissionKind = "camera" | "photos" | "savePhotos" | "notifications";

/** Only `photos` can be `limited`. */
export type PermissionStatus = "undetermined" | "granted" | "limited" | "denied";

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestAccess(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
