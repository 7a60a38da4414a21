/** The dev entry of a development build. It is its own file because the browser preview cannot be bundled for a phone. */
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createDeviceServices } from "@/services/device/services";
import type { Services } from "@/services/interfaces/services";

import { createFakeBilling } from "./billing.fake";
import { getDevApiUrl } from "./dev-api";
import { DevRoot } from "./dev-root";
import { createFakeIdentityProvider } from "./identity.fake";

const apiUrl = getDevApiUrl(Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1");
const deviceServices = createDeviceServices({ apiUrl, googleClientId: "" });

const services: Services = {
  ...deviceServices,
  identity: createFakeIdentityProvider(apiUrl),
  createBilling: createFakeBilling(deviceServices.createUuid).createBilling,
};

registerRootComponent(() => <DevRoot services={services} />);
