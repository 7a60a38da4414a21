import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { createInterface } from "node:readline";

export interface DevServer {
  url: string;
  /** Calls a dev route, such as `/dev/premium` or `/dev/clock`. With `body` the method is POST. */
  callDevRoute<ResponseBody>(path: string, body?: object): Promise<ResponseBody>;
  stop(): Promise<void>;
}

export async function callDevRoute<ResponseBody>(apiUrl: string, path: string, body?: object): Promise<ResponseBody> {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(apiUrl + path, body && { method: "POST", headers, body: JSON.stringify(body) });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`Request to path=${path} failed with status=${response.status}: ${text}`);
  }
  return (text === "" ? undefined : JSON.parse(text)) as ResponseBody;
}

/** Starts the dev API on a free port and a temporary database, which `stop` drops. */
export async function startDevServer({ isSeeded = false } = {}): Promise<DevServer> {
  const child = spawn(resolve("server/.venv/bin/python"), ["-m", "dev"], {
    cwd: "server",
    env: { ...process.env, API_PORT: "0", DEV_TEMPORARY: "1", DEV_SEED: String(isSeeded) },
  });
  const exit = once(child, "exit");
  let errorOutput = "";
  child.stderr.on("data", (chunk) => (errorOutput = `${errorOutput}${chunk}`.slice(-4000)));

  const url = await new Promise<string>((resolveUrl, reject) => {
    createInterface(child.stdout).on(
      "line",
      (line) => line.startsWith("Gridoodle API: ") && resolveUrl(line.split(" ")[2]!),
    );
    child.once("exit", (exitCode) =>
      reject(new Error(`The dev server exited with exitCode=${exitCode}:\n${errorOutput}`)),
    );
  });

  return {
    url,
    callDevRoute: (path, body) => callDevRoute(url, path, body),
    async stop() {
      child.kill();
      await exit;
    },
  };
}
