import { skipToken, useQuery } from "@tanstack/react-query";

import type { ImageReference } from "@/services/images/types";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

/** The URI of the image's local file, or null until it is downloaded. A failed download is repeated on reconnect. */
export function useImageUri(image: ImageReference | null): string | null {
  const { files } = useServices();
  const { images } = useAccount();
  const { data } = useQuery({
    queryKey: ["imageUri", image?.key],
    queryFn: image ? async () => files.getUri(await images.getFile(image)) : skipToken,
    staleTime: Infinity,
    // The file can be evicted once nothing shows it.
    gcTime: 0,
  });
  return data ?? (image && images.getCachedUri(image));
}
