import { serveWebBuild } from "./web-server";

// A browser stores workouts per address, so the port stays the same from one start to the next.
const port = Number(process.env.PORT ?? 8080);

try {
  console.log(`Route Receipt is at ${(await serveWebBuild(port)).url}`);
} catch (error) {
  console.error(`Port ${port} cannot be used (${(error as Error).message}). Set PORT to another.`);
  process.exitCode = 1;
}
