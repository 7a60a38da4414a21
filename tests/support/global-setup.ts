import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { type DevServer, startDevServer } from "./dev-server";

/** Lets all workers share one dev server. It starts on first use, so that unit tests need no database. */
export default async function startServerLauncher(): Promise<void> {
  let devServer: Promise<DevServer> | undefined;
  const launcher = createServer((_request, response) => {
    // A kept-alive connection can time out just as a busy worker reuses it.
    response.setHeader("Connection", "close");
    devServer ??= startDevServer();
    devServer.then(
      ({ url }) => response.end(url),
      (error) => response.writeHead(500).end(String(error)),
    );
  }).listen(0, "127.0.0.1");
  await once(launcher, "listening");

  process.env.TEST_SERVER_LAUNCHER_URL = `http://127.0.0.1:${(launcher.address() as AddressInfo).port}`;
  Object.assign(globalThis, {
    async stopServerLauncher() {
      launcher.close();
      await devServer?.then(
        ({ stop }) => stop(),
        () => undefined,
      );
    },
  });
}
