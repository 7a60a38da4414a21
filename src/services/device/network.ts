import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import type { AppLifecycle, Network } from "@/services/interfaces/network";

// NetInfo would otherwise poll a third-party URL. The app learns whether its own server is reachable from its requests.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  openSocket: (url) => new WebSocket(url),
  subscribeToConnectivity(listener) {
    let previousLink: string | undefined;
    return NetInfo.addEventListener(({ type, isConnected }) => {
      // NetInfo also reports changes of signal strength, which must not restart connections.
      const link = `${type}:${isConnected}`;
      if (link !== previousLink) {
        previousLink = link;
        listener(isConnected !== false);
      }
    });
  },
};

export const deviceLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
