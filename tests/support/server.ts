import { callDevRoute, type DevServer, startDevServer } from "./dev-server";

export type TestServer = Omit<DevServer, "stop">;

/** Gives this file's tests the real dev server on a temporary database. Test files share it, so none may set its clock. */
export function setUpTestServer(): TestServer {
  const server: TestServer = {
    url: "",
    async callDevRoute(path, body) {
      if (body && /^\/dev\/(clock|jobs)/.test(path)) {
        throw new Error(`path=${path} affects other test files, so it needs setUpExclusiveTestServer`);
      }
      return callDevRoute(server.url, path, body);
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

/** Needs an exclusive server. */
export async function advanceServerClock(server: TestServer, durationMs: number): Promise<void> {
  const { now } = await server.callDevRoute<{ now: string }>("/dev/clock");
  await server.callDevRoute("/dev/clock", { now: new Date(Date.parse(now) + durationMs).toISOString() });
}
