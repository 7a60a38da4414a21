import pLimit from "p-limit";

import { createApiClient } from "@/services/api/client";
import { getErrorCode, isRefusal } from "@/services/api/errors";
import { logout } from "@/services/api/generated";
import { runInBackground } from "@/services/background-task";
import { Backoff } from "@/services/backoff";
import type { Unsubscribe } from "@/services/interfaces/network";
import type { Services } from "@/services/interfaces/services";

const STORAGE_KEY = "pendingLogouts";

interface PendingLogout {
  userId: string;
  refreshToken: string;
}

/** Keeps each logout in the secure store until the server has it, because until then it still notifies this phone. */
export class PendingLogouts {
  private readonly runStorageTask = pLimit(1);
  private readonly backoff = new Backoff();
  private canSend = false;
  private isSending = false;

  constructor(
    private readonly services: Services,
    private readonly onAccountDeleted: (userId: string) => Promise<void>,
  ) {}

  /** Sends the stored logouts whenever the phone has a network, until the returned function is called. */
  startSending(): Unsubscribe {
    const unsubscribe = this.services.network.subscribeToConnectivity((isConnected) => {
      this.canSend = isConnected;
      this.resumeSending();
    });
    return () => {
      unsubscribe();
      this.canSend = false;
      this.backoff.reset();
    };
  }

  async addLogout(pendingLogout: PendingLogout): Promise<void> {
    await this.updateLogouts((logouts) => [...logouts, pendingLogout]);
    this.resumeSending();
  }

  private resumeSending(): void {
    this.backoff.reset();
    if (!this.isSending) {
      this.isSending = true;
      runInBackground(this.sendLogouts());
    }
  }

  private async sendLogouts(): Promise<void> {
    try {
      while (this.canSend && (await this.runStorageTask(() => this.readLogouts())).length > 0) {
        await this.sendFirstLogout().catch(() => this.backoff.waitForRetry());
      }
    } finally {
      this.isSending = false;
    }
  }

  private async sendFirstLogout(): Promise<void> {
    const [{ userId, refreshToken }] = (await this.readLogouts()) as [PendingLogout];
    try {
      await logout({ client: createApiClient(this.services), body: { refreshToken } });
    } catch (error) {
      if (getErrorCode(error) === "account_deleted") {
        await this.onAccountDeleted(userId);
      } else if (!isRefusal(error)) {
        throw error;
      }
    }
    await this.updateLogouts((logouts) => logouts.slice(1));
  }

  private async readLogouts(): Promise<PendingLogout[]> {
    return JSON.parse((await this.services.secureStore.getItem(STORAGE_KEY)) ?? "[]") as PendingLogout[];
  }

  private updateLogouts(update: (logouts: PendingLogout[]) => PendingLogout[]): Promise<void> {
    const { secureStore } = this.services;
    return this.runStorageTask(async () => {
      const logouts = update(await this.readLogouts());
      await (logouts.length > 0
        ? secureStore.setItem(STORAGE_KEY, JSON.stringify(logouts))
        : secureStore.removeItem(STORAGE_KEY));
    });
  }
}
