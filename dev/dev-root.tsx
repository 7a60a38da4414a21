import type { PropsWithChildren } from "react";

import { AppRoot } from "@/components/app-root";
import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/services/interfaces/services";

import { TestLoginPicker } from "./identity.fake";

/** The app, with the test-login picker and any further overlays above it. */
export function DevRoot({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <>
      <AppRoot services={services} />
      <ServicesContext value={services}>
        <TestLoginPicker />
        {children}
      </ServicesContext>
    </>
  );
}
