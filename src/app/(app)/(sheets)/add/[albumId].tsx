import { AddPhotoSheet } from "@/components/album-editor/add-photo-sheet";
import { useCellParams } from "@/hooks/use-cell-params";

export default function AddPhotoRoute() {
  return <AddPhotoSheet {...useCellParams()} />;
}
