import { Redirect, usePathname } from "expo-router";
import { useEffect } from "react";

import { setPendingLink } from "@/store/pending-link-store";

const LINK_PATH_PATTERN = /^\/(join|d)\/[^/]+$/;

export function SignInRedirect() {
  const pathname = usePathname();
  useEffect(() => {
    if (LINK_PATH_PATTERN.test(pathname)) {
      setPendingLink(pathname);
    }
  }, [pathname]);
  return <Redirect href="/sign-in" />;
}
