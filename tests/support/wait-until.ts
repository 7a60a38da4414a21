import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` until it passes. On timeout, throws its last error. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (true) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
