import type { Page, Route } from "@playwright/test";

/** Matches the download of a photo's thumbnail or preview. */
export const PHOTO_URL_PATTERN = /\/photos\/.*\.jpg/;

export function abortRequest(route: Route): Promise<void> {
  return route.abort();
}

export function sendServerError(route: Route): Promise<void> {
  return route.fulfill({ status: 503, headers: { "Access-Control-Allow-Origin": "*" } });
}

/** Keeps the requests that match `url` pending. After the returned function is called, `handleRoute` gets them. */
export async function deferRequests(page: Page, url: string | RegExp, handleRoute = abortRequest): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(url, (route) => promise.then(() => handleRoute(route)));
  return resolve;
}
