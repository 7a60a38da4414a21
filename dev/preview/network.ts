import type { AppLifecycle, Network } from "@/services/interfaces/network";

function subscribeToWindow(eventNames: string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, listener, { signal: controller.signal });
  }
  return () => controller.abort();
}

export const previewNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  openSocket: (url) => new WebSocket(url),
  subscribeToConnectivity(listener) {
    listener(navigator.onLine);
    return subscribeToWindow(["online", "offline"], () => listener(navigator.onLine));
  },
};

export const previewLifecycle: AppLifecycle = {
  subscribeToForeground: (listener) => subscribeToWindow(["focus"], listener),
};
