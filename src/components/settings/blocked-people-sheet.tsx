import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { NoticeSheet } from "@/components/ui/notice-sheet";
import { Sheet } from "@/components/ui/sheet";
import { useAction } from "@/hooks/use-action";
import { useBlockedPeople } from "@/hooks/use-blocked-people";

export function BlockedPeopleSheet() {
  const { blockedPeople, unblockPerson } = useBlockedPeople();
  const unblockRequest = useAction(unblockPerson);

  if (blockedPeople.length === 0) {
    return <NoticeSheet title="Nobody is blocked" subtitle="You can block someone from an album's member list." />;
  }
  return (
    <Sheet title="Blocked people" subtitle="You don't see their doodles. They aren't told.">
      <ListGroup isRaised>
        {blockedPeople.map((person) => (
          <ListRow
            key={person.id}
            leading={<Avatar person={person} size={34} />}
            title={person.displayName}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${person.displayName}`}
                variant="link"
                isCompact
                className="-my-2 -mr-2"
                onPress={() => unblockRequest.mutate(person.id)}
              />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
