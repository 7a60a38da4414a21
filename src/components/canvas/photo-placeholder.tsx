import { ErrorState } from "@/components/ui/empty-state";
import { Skeleton } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/services/api/error-messages";
import type { Size } from "@/utils/grid-layout";

/** Shown until a photo's picture has been read. `size` is the photo's size on the screen. */
export function PhotoPlaceholder({ size, error, onRetry }: { size: Size; error: Error | null; onRetry: () => void }) {
  return error ? (
    <ErrorState title="Couldn't load this photo" message={getErrorMessage(error)} onRetry={onRetry} />
  ) : (
    <Skeleton style={{ width: size.width, height: size.height }} />
  );
}
