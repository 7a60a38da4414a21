import type { AccessTokenSource, AuthenticatedApi } from "@/services/api/client";
import type { KeyValues } from "@/services/database/key-values";
import type { ImageCache } from "@/services/images/image-cache";
import type { PendingFiles } from "@/services/images/pending-files";
import type { Services } from "@/services/interfaces/services";

import type { Connectivity } from "./connectivity";
import type { LocalStore } from "./local-store";
import type { Views } from "./views";

/** What the parts of one account's sync client share. */
export interface SyncContext extends AuthenticatedApi {
  services: Services;
  tokens: AccessTokenSource;
  store: LocalStore;
  keyValues: KeyValues;
  views: Views;
  connectivity: Connectivity;
  images: ImageCache;
  pendingFiles: PendingFiles;
  onExportUploaded(albumId: string): void;
}
