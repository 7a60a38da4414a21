import { AlbumsButton } from "@/components/navigation/albums-button";
import { EmptyState, ErrorState } from "@/components/ui/empty-state";

/** Replaces a screen's content when its album failed to load or no longer belongs to the user. */
export function MissingAlbumState({ status, onRetry }: { status: "error" | "unavailable"; onRetry: () => void }) {
  return status === "error" ? (
    <ErrorState title="Couldn't load this album" message="Check your connection and try again." onRetry={onRetry} />
  ) : (
    <EmptyState
      icon="photosOff"
      title="This album isn't available"
      message="It was deleted, or you're no longer in it."
    >
      <AlbumsButton />
    </EmptyState>
  );
}
