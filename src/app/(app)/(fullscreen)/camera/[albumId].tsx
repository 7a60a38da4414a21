import { CameraScreen } from "@/components/camera/camera-screen";
import { useCellParams } from "@/hooks/use-cell-params";

export default function CameraRoute() {
  return <CameraScreen {...useCellParams()} />;
}
