import { router, useFocusEffect, usePathname } from "expo-router";
import { useCallback, useEffect } from "react";

import { setPendingLink } from "@/store/pending-link-store";

const LINK_PATH_PATTERN = /^\/(join|d)\/[^/]+$/;

export function SignInRedirect() {
  const pathname = usePathname();
  useEffect(() => {
    if (LINK_PATH_PATTERN.test(pathname)) {
      setPendingLink(pathname);
    }
  }, [pathname]);
  // `Redirect` would stack a second sign-in screen when a link is opened over the first.
  useFocusEffect(useCallback(() => router.dismissTo("/sign-in"), []));
  return null;
}
