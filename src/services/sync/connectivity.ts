import { createApiClient } from "@/services/api/client";
import { getErrorCode } from "@/services/api/errors";
import { getHealth } from "@/services/api/generated";
import { Backoff } from "@/services/backoff";
import type { Services } from "@/services/interfaces/services";

import type { LocalStore } from "./local-store";

const PROBE_TIMEOUT_MS = 8_000;

/**
 * Sets `isOffline`. A phone can have a network and still not reach the server, so after a failed request this probes
 * the server until it responds. Listeners run whenever waiting work should be tried at once.
 */
export class Connectivity {
  private readonly listeners = new Set<() => void>();
  private readonly backoff = new Backoff();
  private readonly unsubscribes: (() => void)[];
  private hasNetwork = true;
  private isProbing = false;
  private isClosed = false;

  constructor(
    private readonly services: Services,
    private readonly store: LocalStore,
  ) {
    this.unsubscribes = [
      services.network.subscribeToConnectivity((isConnected) => {
        this.hasNetwork = isConnected;
        store.setState({ isOffline: !isConnected });
        this.resumeWork();
      }),
      services.lifecycle.subscribeToForeground(() => this.resumeWork()),
    ];
  }

  addResumeListener(listener: () => void): void {
    this.listeners.add(listener);
  }

  resumeWork(): void {
    this.backoff.reset();
    if (!this.store.getState().isOffline && !this.isClosed) {
      this.listeners.forEach((listener) => listener());
    }
  }

  reportFailure(): void {
    if (!this.isProbing) {
      this.isProbing = true;
      void this.probeUntilReachable().finally(() => {
        this.isProbing = false;
      });
    }
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.backoff.reset();
    this.store.setState({ isOffline: true });
  }

  private async probeUntilReachable(): Promise<void> {
    while (this.canProbe()) {
      const isReachable = await getHealth({ client: createApiClient(this.services), timeout: PROBE_TIMEOUT_MS }).then(
        () => true,
        (error: unknown) => getErrorCode(error) !== "network",
      );
      if (!this.canProbe()) {
        return;
      }
      const wasOffline = this.store.getState().isOffline;
      this.store.setState({ isOffline: !isReachable });
      if (isReachable) {
        if (wasOffline) {
          this.resumeWork();
        }
        return;
      }
      await this.backoff.waitForRetry();
    }
  }

  private canProbe(): boolean {
    return this.hasNetwork && !this.isClosed;
  }
}
