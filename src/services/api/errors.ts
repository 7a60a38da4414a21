import { isAxiosError } from "axios";

import type { ErrorResponse } from "./generated";

/** A failure that the app detects itself. `code` selects the user's text in `getErrorMessage`. */
export class AppError extends Error {
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

const RETRYABLE_STATUSES = new Set([401, 408, 429]);

/** Returns the code of the server's response or of an `AppError`, "network" without a response, otherwise "unknown". */
export function getErrorCode(error: unknown): string {
  if (isAxiosError<Partial<ErrorResponse> | undefined>(error)) {
    if (!error.response) {
      return "network";
    }
    // A proxy in front of the server responds with 413 without our error body.
    return error.response.data?.code ?? (error.response.status === 413 ? "request_too_large" : "unknown");
  }
  return error instanceof AppError ? error.code : "unknown";
}

/** True when repeating the same request cannot succeed. Timeouts, outages and rate limits are not refusals. */
export function isRefusal(error: unknown): boolean {
  if (isAxiosError(error)) {
    const status = error.response?.status;
    return status !== undefined && status < 500 && !RETRYABLE_STATUSES.has(status) && getErrorCode(error) !== "unknown";
  }
  return error instanceof AppError && error.code !== "network";
}

/** True when the server says that the album or photo is gone, or that the user has lost access to it. */
export function isAccessLost(error: unknown): boolean {
  return ["album_not_found", "photo_not_found"].includes(getErrorCode(error));
}
