import "@/global.css";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/services/interfaces/services";

// The root layout hides the splash screen once the fonts and the stored session are loaded.
void preventAutoHideAsync();

const routes = require.context("../app", true, /^(?!.*\.test\.).*\.tsx?$/);

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
