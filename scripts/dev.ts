/** Starts the dev API and, once it is serving, Metro. When either stops, so does the other. */
import { type ChildProcess, spawn } from "node:child_process";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

const PYTHON_PATH = resolve("server/.venv/bin/python");
const READY_PREFIX = "Gridoodle API: ";

const { values: options } = parseArgs({ options: { lan: { type: "boolean" }, "server-only": { type: "boolean" } } });
const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) {
    child.kill();
  }
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
}

function startMetro(apiPort: string): void {
  console.log("\nOpen the app in a browser at http://localhost:8081, or press i or a for a development build.");
  console.log(
    options.lan
      ? "Anyone on this network can sign in as any test login.\n"
      : "For a phone, run: npm run dev -- --lan\n",
  );
  const env = { ...process.env, EXPO_PUBLIC_API_PORT: apiPort };
  // Only the root project depends on expo-dev-client, so without the flag the QR code would open Expo Go.
  const expoArguments = ["start", "dev", "--dev-client", options.lan ? "--lan" : "--localhost"];
  superviseChild(spawn("expo", expoArguments, { env, stdio: "inherit" }));
}

if (!existsSync(PYTHON_PATH)) {
  console.error("The server's packages are not installed. Run: (cd server && poetry install)");
  process.exit(1);
}

const api = spawn(PYTHON_PATH, ["-m", "dev"], {
  cwd: "server",
  env: {
    ...process.env,
    API_HOST: options.lan ? "0.0.0.0" : "127.0.0.1",
    // The server runs in its own directory, and the user's path is relative to this one.
    DEV_PHOTO_DIRECTORY: process.env.DEV_PHOTO_DIRECTORY && resolve(process.env.DEV_PHOTO_DIRECTORY),
  },
  stdio: ["ignore", "pipe", "inherit"],
});
superviseChild(api);
createInterface(api.stdout).on("line", (line) => {
  console.log(line);
  if (line.startsWith(READY_PREFIX) && !options["server-only"]) {
    startMetro(new URL(line.slice(READY_PREFIX.length)).port);
  }
});

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);
