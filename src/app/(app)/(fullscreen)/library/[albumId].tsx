import { LibraryPicker } from "@/components/replay/library-picker";
import { useCellParams } from "@/hooks/use-cell-params";

export default function LibraryRoute() {
  return <LibraryPicker {...useCellParams()} />;
}
