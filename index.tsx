import { registerRootComponent } from "expo";

import { AppRoot } from "@/components/app-root";
import { createDeviceServices } from "@/services/device/services";
import { readReleaseSettings } from "@/services/device/settings";

const services = createDeviceServices(readReleaseSettings());

registerRootComponent(() => <AppRoot services={services} />);
