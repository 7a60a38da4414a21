import { router } from "expo-router";

import { Button } from "@/components/ui/button";

/** Closes every screen above the Albums tab. */
export function AlbumsButton() {
  return <Button label="Go to Albums" onPress={() => router.dismissTo("/")} />;
}
