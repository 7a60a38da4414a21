import { router } from "expo-router";

import { Button } from "@/components/ui/button";

/** Opens the sheet that moves a draft photo into an album. */
export function KeepButton({ photoId }: { photoId: string }) {
  return (
    <Button
      label="Keep"
      icon="heart"
      isCompact
      className="px-6"
      onPress={() => router.push({ pathname: "/keep/[photoId]", params: { photoId } })}
    />
  );
}
