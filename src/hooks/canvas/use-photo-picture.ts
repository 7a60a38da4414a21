import { createPicture, type SkPicture } from "@shopify/react-native-skia";
import { useQuery } from "@tanstack/react-query";

import { useAccount } from "@/hooks/use-account";
import { drawWithImagePaint } from "@/rendering/image";
import type { ImageReference } from "@/services/images/types";
import type { PhotoView } from "@/services/sync/types";
import type { Size } from "@/utils/grid-layout";

function usePictureQuery(photoId: string, kind: string, image: ImageReference, space: Size) {
  const { images } = useAccount();
  const bounds = { x: 0, y: 0, ...space };
  return useQuery({
    // Not the image's key, which changes when the upload finishes although the pixels stay the same.
    queryKey: ["photoPicture", photoId, kind],
    async queryFn() {
      const content = await images.readImage(image);
      return createPicture(
        (canvas) => drawWithImagePaint(content, bounds, (paint) => canvas.drawRect(bounds, paint)),
        bounds,
      );
    },
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}

interface PhotoPicture {
  /** The photo over `space`: its thumbnail until the preview has been read. */
  picture: SkPicture | null;
  /** Set when neither image can be read. */
  error: Error | null;
  retry: () => void;
}

export function usePhotoPicture(photo: PhotoView, space: Size): PhotoPicture {
  const preview = usePictureQuery(photo.id, "preview", photo.preview, space);
  const thumbnail = usePictureQuery(photo.id, "thumbnail", photo.thumbnail, space);
  const picture = preview.data ?? thumbnail.data ?? null;
  return {
    picture,
    error: picture === null && thumbnail.isError ? preview.error : null,
    retry: () => void Promise.all([preview.refetch(), thumbnail.refetch()]),
  };
}
