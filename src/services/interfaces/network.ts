export type Unsubscribe = () => void;

export interface Network {
  fetch: typeof fetch;
  openSocket(url: string): WebSocket;
  /** Calls `listener` with the current state, then on every change, including a switch between Wi-Fi and cellular. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribeToForeground(listener: () => void): Unsubscribe;
}
