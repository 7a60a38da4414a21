import type { AuthMessage, ClientMessage, ServerMessage } from "@/services/api/generated";
import type { ServerEvent } from "@/services/api/types";

const PING_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 10_000;

export const CloseCode = { abnormal: 1006, unauthenticated: 4401, noAccess: 4404, reset: 4409 } as const;

/** One authenticated WebSocket with a heartbeat, because a half-open connection raises no event. */
export class Socket {
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  private resolveClosed: (code: number) => void = () => undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private hasResponded = false;
  private isClosed = false;

  constructor(
    private readonly webSocket: WebSocket,
    authMessage: AuthMessage,
    onEvents: (events: ServerEvent[]) => void,
  ) {
    this.closed = new Promise((resolve) => {
      this.resolveClosed = resolve;
    });
    webSocket.onopen = () => this.sendMessage(authMessage);
    webSocket.onclose = ({ code }) => this.close(code);
    webSocket.onmessage = ({ data }: MessageEvent<string>) => {
      this.hasResponded = true;
      this.restartTimer(() => this.sendPing(), PING_INTERVAL_MS);
      const message = JSON.parse(data) as ServerMessage;
      onEvents(message.type === "batch" ? message.events : [message]);
    };
    this.restartTimer(() => this.close(), PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);
  }

  sendMessage(message: ClientMessage): void {
    if (!this.isClosed) {
      this.webSocket.send(JSON.stringify(message));
    }
  }

  /** Closes the socket unless any message arrives within `timeoutMs`. */
  sendPing(timeoutMs = RESPONSE_TIMEOUT_MS): void {
    if (this.hasResponded) {
      this.sendMessage({ type: "ping" });
    }
    this.restartTimer(() => this.close(), timeoutMs);
  }

  /** Does not wait for the closing handshake, which never ends on a half-open connection. */
  close(code: number = CloseCode.abnormal): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.webSocket.onopen = this.webSocket.onmessage = this.webSocket.onclose = null;
    this.webSocket.close();
    this.resolveClosed(code);
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = this.isClosed ? undefined : setTimeout(callback, delayMs);
  }
}
