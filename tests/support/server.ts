import { createApiClient } from "@/services/api/client";

import { type DevServer, startDevServer } from "./dev-server";

export type TestServer = Omit<DevServer, "stop">;

/** Gives this file's tests the real dev server on a temporary database. Test files share it, so none may set its clock. */
export function setUpTestServer(): TestServer {
  const server: TestServer = {
    url: "",
    async callDevRoute(path, body) {
      if (body && /^\/dev\/(clock|jobs)/.test(path)) {
        throw new Error(`path=${path} affects other test files, so it needs setUpExclusiveTestServer`);
      }
      const { instance } = createApiClient({ apiUrl: server.url, network: { fetch } });
      return (await instance.request({ url: server.url + path, method: body ? "POST" : "GET", data: body })).data;
    },
  };
  beforeAll(async () => {
    const response = await fetch(process.env.TEST_SERVER_LAUNCHER_URL!);
    if (!response.ok) {
      throw new Error(await response.text());
    }
    server.url = await response.text();
  });
  return server;
}

/** Starts a server for this file alone, for tests that set the clock or run the scheduled jobs. */
export function setUpExclusiveTestServer(): TestServer {
  const server = {} as TestServer;
  let startup: Promise<DevServer> | undefined;
  beforeAll(async () => {
    startup = startDevServer();
    Object.assign(server, await startup);
  });
  afterAll(async () => (await startup)?.stop());
  return server;
}
