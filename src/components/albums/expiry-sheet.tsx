import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { openPremium } from "@/hooks/open-premium";
import { useKeepAlbum } from "@/hooks/use-album-actions";
import { useCurrentTime } from "@/hooks/use-current-time";
import type { AlbumView } from "@/services/sync/types";
import { formatExpiry } from "@/utils/album-text";

export function ExpirySheet({ album }: { album: AlbumView }) {
  const currentTime = useCurrentTime();
  const keepAlbum = useKeepAlbum(album.id);
  return (
    <Sheet
      title={album.expiresAt ? formatExpiry(album.expiresAt, currentTime) : "This album is safe for now"}
      subtitle="Free albums are archived after 45 days without a change."
      footer={
        <>
          <Button label="Keep this album" isLoading={keepAlbum.isPending} onPress={() => keepAlbum.mutate()} />
          <Button
            label="Keep every album with Premium"
            variant="quiet"
            isCompact
            onPress={() => openPremium("editing", "replace")}
          />
        </>
      }
    >
      <ListGroup isRaised>
        <ListRow
          icon="clock"
          iconColor="warning"
          title="Full-size photos are removed"
          subtitle="The album is then view-only."
        />
        <ListRow
          icon="heart"
          iconColor="success"
          title="Your grid and doodles stay"
          subtitle="So do exports and posters."
        />
      </ListGroup>
    </Sheet>
  );
}
