import type { ClientMessage } from "@/services/api/generated";
import type { Network } from "@/services/interfaces/network";

export interface RecordedRequest {
  method: string;
  /** Without the query string. */
  path: string;
  url: string;
  /** A clone, so that its body can be read. */
  request: Request;
}

export interface TestNetwork extends Network {
  /** Every HTTP request that the app attempted, including uploads and downloads. */
  requests: RecordedRequest[];
  socketUrls: string[];
  sentMessages: ClientMessage[];
  /** Replace it to delay, fail or respond to a request, or to lose the response after `send`. */
  interceptRequest(request: RecordedRequest, send: () => Promise<Response>): Promise<Response>;
  /** Requests whose path matches wait until the returned function is called. */
  holdRequests(pathPattern: RegExp): () => void;
  /** Requests whose path matches get status 503 until the returned function is called. */
  failRequests(pathPattern: RegExp): () => void;
  resetInterceptor(): void;
  /** Called for each incoming message. Once it returns true, that socket still sends but receives nothing. */
  shouldDropMessages(): boolean;
  /** Airplane mode: the app is told, sockets close and requests fail. */
  setOnline(isOnline: boolean): void;
  /** The same, but the phone still reports a network. */
  setReachable(isReachable: boolean): void;
  closeSockets(): void;
}

/** A real connection to the test server that a test can interrupt. */
export function createTestNetwork(): TestNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  const sockets = new Set<WebSocket>();
  let isOnline = true;
  let isReachable = true;

  function ensureReachable(): void {
    if (!isReachable) {
      throw new TypeError("fetch failed");
    }
  }

  const network: TestNetwork = {
    requests: [],
    socketUrls: [],
    sentMessages: [],
    shouldDropMessages: () => false,
    interceptRequest: (_request, send) => send(),
    holdRequests(pathPattern) {
      const { promise, resolve } = Promise.withResolvers<void>();
      network.interceptRequest = ({ path }, send) => (pathPattern.test(path) ? promise.then(send) : send());
      return resolve;
    },
    failRequests(pathPattern) {
      network.interceptRequest = async ({ path }, send) =>
        pathPattern.test(path) ? new Response("", { status: 503 }) : send();
      return network.resetInterceptor;
    },
    resetInterceptor() {
      network.interceptRequest = (_request, send) => send();
    },
    async fetch(input, init) {
      const request = new Request(input, init);
      const { method, url } = request;
      const recordedRequest = { method, url, path: new URL(url).pathname, request: request.clone() };
      network.requests.push(recordedRequest);
      ensureReachable();
      const response = await network.interceptRequest(recordedRequest, () => fetch(request));
      ensureReachable();
      return response;
    },
    openSocket(url) {
      network.socketUrls.push(url);
      const socket = new WebSocket(url);
      const send = socket.send.bind(socket);
      let hasDroppedMessage = false;
      socket.send = (data) => {
        network.sentMessages.push(JSON.parse(data as string));
        send(data);
      };
      socket.addEventListener("message", (event) => {
        // TCP delivers in order, so after one lost message nothing else arrives on this socket.
        hasDroppedMessage ||= network.shouldDropMessages();
        if (hasDroppedMessage) {
          event.stopImmediatePropagation();
        }
      });
      socket.addEventListener("close", () => sockets.delete(socket));
      sockets.add(socket);
      // A WebSocket reports an unreachable server with a close event and never throws.
      if (!isReachable) {
        socket.close();
      }
      return socket;
    },
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      network.setReachable(value);
      listeners.forEach((listener) => listener(value));
    },
    setReachable(value) {
      isReachable = value;
      if (!value) {
        network.closeSockets();
      }
    },
    closeSockets: () => sockets.forEach((socket) => socket.close()),
  };
  return network;
}
