import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { FittedImage } from "@/components/ui/fitted-image";
import { useAddCapturedPhoto } from "@/hooks/use-add-photos";
import type { CellParams } from "@/hooks/use-cell-params";

export function CaptureReview({ uri, onRetake, ...params }: CellParams & { uri: string; onRetake: () => void }) {
  const addCapturedPhoto = useAddCapturedPhoto(params);
  return (
    <>
      <View className="mx-2 flex-1">
        <FittedImage uri={uri} label="The photo you took" />
      </View>
      <View className="h-28 flex-row items-end gap-2 px-4">
        <Button
          label="Retake"
          icon="retry"
          variant="secondary"
          className="flex-1"
          disabled={addCapturedPhoto.isPending}
          onPress={onRetake}
        />
        <Button
          label="Use photo"
          icon="check"
          className="flex-1"
          isLoading={addCapturedPhoto.isPending}
          onPress={() => addCapturedPhoto.mutate(uri)}
        />
      </View>
    </>
  );
}
