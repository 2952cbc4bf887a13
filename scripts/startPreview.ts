import { spawn } from "node:child_process";
import path from "node:path";

const DEFAULT_PORT = 8081;
const PREVIEW_DIRECTORY = path.join(__dirname, "..", "dev");

const port = String(process.env.PORT ?? DEFAULT_PORT);

console.log(`Wakerota preview: http://localhost:${port}`);
console.log("The first page load builds the bundle, which can take a minute.");

const server = spawn(
  process.execPath,
  [
    require.resolve("expo/bin/cli"),
    "start",
    PREVIEW_DIRECTORY,
    "--web",
    "--localhost",
    "--port",
    port,
  ],
  {
    stdio: "inherit",
    // Without these the CLI uses the network, opens a browser and writes a second tsconfig.json.
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
  },
);

for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => server.kill(signal));
server.on("exit", (exitCode) => process.exit(exitCode ?? 0));
