import type { ComponentProps } from "react";

import { useServices } from "@/hooks/use-services";

import { Button } from "./button";
import { EmptyState } from "./empty-state";

/** Explains a denied permission and leads to the phone's settings. Children are further buttons. */
export function PermissionDeniedState({ children, ...props }: ComponentProps<typeof EmptyState>) {
  const { permissions } = useServices();
  return (
    <EmptyState {...props}>
      <Button label="Open settings" onPress={() => void permissions.openSettings()} />
      {children}
    </EmptyState>
  );
}
