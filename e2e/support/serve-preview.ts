import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

/** Bundles the browser preview and serves it for the run. Set `E2E_APP_URL` to use a running `npm run dev` instead. */
export default async function servePreview() {
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", "dist", "dev"], {
    stdio: ["ignore", "ignore", "inherit"],
  });
  // Bundled assets keep their path, which contains a `..` segment and dotted directory names.
  const server = createServer(sirv("dev/dist", { single: true, dotfiles: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.E2E_APP_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
