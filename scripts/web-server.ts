import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";

import sirv from "sirv";

const WEB_BUILD = fileURLToPath(new URL("../apps/mobile/dist/web", import.meta.url));

/** Serves the browser build on loopback. Port 0 takes any free one. */
export async function serveWebBuild(port = 0): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(WEB_BUILD, { single: true, dev: true })).listen(
    port,
    "127.0.0.1",
  );
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
