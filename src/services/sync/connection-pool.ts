import type { CancelStrokeMessage, LiveStrokeMessage } from "@/services/api/generated";
import type { StrokeEvent } from "@/services/api/types";
import type { Unsubscribe } from "@/services/interfaces/network";

import { Connection } from "./connection";
import type { SyncContext } from "./context";
import type { Scope } from "./scope";

interface Subscription {
  scope: Scope;
  /** The photo that the subscriber shows. */
  photoId?: string;
  onStrokeEvent?: (event: StrokeEvent) => void;
}

/** Holds one connection for each scope that is on screen or has doodle operations to send. */
export class ConnectionPool {
  private readonly connections = new Map<Scope, Connection>();
  private readonly subscriptions = new Set<Subscription>();

  constructor(
    private readonly context: SyncContext,
    private readonly scheduleUpdate: () => void,
  ) {}

  addSubscription(subscription: Subscription): Unsubscribe {
    this.subscriptions.add(subscription);
    this.scheduleUpdate();
    return () => {
      this.subscriptions.delete(subscription);
      this.scheduleUpdate();
    };
  }

  sendLiveStroke(scope: Scope, message: LiveStrokeMessage | CancelStrokeMessage): void {
    this.connections.get(scope)?.sendMessage(message);
  }

  updateConnections(): void {
    const { store, views } = this.context;
    const subscriptions = [...this.subscriptions];
    const scopes = new Set([
      ...subscriptions.map(({ scope }) => scope),
      ...views.getOutboxPlan().doodlesByScope.keys(),
    ]);
    for (const [scope, connection] of this.connections) {
      if (!scopes.has(scope)) {
        this.connections.delete(scope);
        connection.close();
      }
    }
    for (const scope of scopes) {
      const connection =
        this.connections.get(scope) ?? new Connection(this.context, scope, (event) => this.emitStroke(scope, event));
      this.connections.set(scope, connection);
      const scopeSubscriptions = subscriptions.filter((subscription) => subscription.scope === scope);
      const photoId = scopeSubscriptions.flatMap((subscription) => subscription.photoId ?? []).at(-1) ?? null;
      connection.setPresence(scopeSubscriptions.length > 0 ? photoId : undefined);
      if (store.getState().isOffline) {
        connection.disconnect();
      } else {
        connection.sendReadyEntries();
      }
    }
  }

  resume(): void {
    this.connections.forEach((connection) => connection.resume());
  }

  close(): void {
    this.connections.forEach((connection) => connection.close());
    this.connections.clear();
  }

  private emitStroke(scope: Scope, event: StrokeEvent): void {
    if (!this.context.store.getState().blockedPeople.some(({ id }) => id === event.authorId)) {
      for (const subscription of this.subscriptions) {
        if (subscription.scope === scope) {
          subscription.onStrokeEvent?.(event);
        }
      }
    }
  }
}
