import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { navigateBack } from "@/hooks/navigate-back";
import { useAccount } from "@/hooks/use-account";
import { useAction } from "@/hooks/use-action";
import { useBlockedPeople } from "@/hooks/use-blocked-people";
import { useServices } from "@/hooks/use-services";
import { type Person, reportContent } from "@/services/api/generated";
import { getAlbumPeople } from "@/utils/album-people";

const REASONS = ["Bullying or harassment", "Nudity or sexual content", "Hate or violence", "Spam", "Something else"];

export type ReportParams = {
  albumId?: string;
  photoId?: string;
  userId?: string;
};

export function ReportSheet({ albumId, photoId, userId }: ReportParams) {
  const { api, sync } = useAccount();
  const { feedback } = useServices();
  const [selectedReason, setSelectedReason] = useState<string | null>(null);
  const album = albumId ? sync.getAlbum(albumId) : null;
  const people = (photoId && sync.findPhoto(photoId)?.people) || (album ? getAlbumPeople(album) : []);
  const person = people.find(({ id }) => id === userId);

  const sendReport = useAction(async (reason: string) => {
    await reportContent({ client: api, body: { albumId, photoId, reportedUserId: userId, reason } });
    navigateBack();
    feedback.showToast({ kind: "success", title: "Report sent" });
  });

  return (
    <Sheet
      title={person ? `Report ${person.displayName}` : "Report"}
      subtitle="Only the Gridoodle team sees this."
      footer={
        <Button
          label="Send report"
          disabled={!selectedReason}
          isLoading={sendReport.isPending}
          onPress={() => selectedReason && sendReport.mutate(selectedReason)}
        />
      }
    >
      <ListGroup isRaised>
        {REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={reason}
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      {person && <BlockRow person={person} />}
    </Sheet>
  );
}

function BlockRow({ person }: { person: Person }) {
  const { blockedPeople, blockPerson, unblockPerson } = useBlockedPeople();
  const isBlocked = blockedPeople.some(({ id }) => id === person.id);
  const toggleBlock = useAction(() => (isBlocked ? unblockPerson(person.id) : blockPerson(person)));
  return (
    <ListGroup isRaised>
      <ListRow
        icon="block"
        isDestructive={!isBlocked}
        iconColor="muted"
        title={`${isBlocked ? "Unblock" : "Block"} ${person.displayName}`}
        subtitle={isBlocked ? "Their doodles are hidden from you." : "Hides their doodles from you. They aren't told."}
        disabled={toggleBlock.isPending}
        onPress={() => toggleBlock.mutate()}
      />
    </ListGroup>
  );
}
