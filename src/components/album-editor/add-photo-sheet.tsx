import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/ui/button";
import { ListGroup, ListRow } from "@/components/ui/list-group";
import { Sheet } from "@/components/ui/sheet";
import { useChooseFromLibrary } from "@/hooks/use-add-photos";
import type { CellParams } from "@/hooks/use-cell-params";
import { usePermission } from "@/hooks/use-permission";
import { useServices } from "@/hooks/use-services";

export function AddPhotoSheet(params: CellParams) {
  const { permissions } = useServices();
  const isLibraryDenied = usePermission("photos").status === "denied";
  const [hasChosenLibrary, setHasChosenLibrary] = useState(false);
  const chooseFromLibrary = useChooseFromLibrary(params);

  if (hasChosenLibrary && isLibraryDenied) {
    return (
      <Sheet
        title="Photo access is off"
        subtitle="Turn it on in your phone's settings, or pick photos this once. Gridoodle sees only the ones you pick."
        footer={
          <>
            <Button label="Open settings" onPress={() => void permissions.openSettings()} />
            <Button label="Pick photos" variant="link" onPress={() => chooseFromLibrary.mutate()} />
          </>
        }
      />
    );
  }
  return (
    <Sheet title="Add photos">
      <ListGroup isRaised>
        <ListRow
          icon="camera"
          iconColor="warning"
          title="Camera"
          subtitle="Take one now"
          hasChevron
          onPress={() => router.replace({ pathname: "/camera/[albumId]", params: { ...params } })}
        />
        <ListRow
          icon="photos"
          iconColor="info"
          title="Library"
          subtitle={chooseFromLibrary.isPending ? "Getting your photos…" : "Choose one or several"}
          hasChevron
          disabled={chooseFromLibrary.isPending}
          onPress={() => (isLibraryDenied ? setHasChosenLibrary(true) : chooseFromLibrary.mutate())}
        />
      </ListGroup>
    </Sheet>
  );
}
