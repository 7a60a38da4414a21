import { router } from "expo-router";

/** A screen opened from a link or a notification may have nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
