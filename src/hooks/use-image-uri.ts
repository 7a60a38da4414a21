import { skipToken, useQuery } from "@tanstack/react-query";

import { isRefusal } from "@/services/api/errors";
import type { ImageReference } from "@/services/images/types";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

/** The URI of the image's local file, or null until it is downloaded. A failed download is repeated with backoff. */
export function useImageUri(image: ImageReference | null): string | null {
  const { files } = useServices();
  const { images, sync } = useAccount();
  const { data } = useQuery({
    queryKey: ["imageUri", image?.key],
    queryFn: image ? async () => files.getUri(await images.getFile(image)) : skipToken,
    // Offline, the account repeats the query on reconnect.
    retry: (_failureCount, error) => !isRefusal(error) && !sync.getState().isOffline,
    staleTime: Infinity,
    // The file can be evicted once nothing shows it.
    gcTime: 0,
  });
  return data ?? (image && images.getCachedUri(image));
}
