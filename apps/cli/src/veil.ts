import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { type Circle, NO_VEIL, type Veil, veilOver } from "@route-receipt/workout";
import envPaths from "env-paths";

import { Failure, systemMessage } from "./terminal";

/** Drawn once and kept: with a new one each time, viewers could average its effect away. */
function zoneSecret(): string {
  const folder = envPaths("route-receipt", { suffix: "" }).config;
  const path = join(folder, "zone-secret");
  try {
    mkdirSync(folder, { recursive: true });
    if (!existsSync(path)) writeFileSync(path, `${randomUUID()}\n`, { flag: "wx", mode: 0o600 });
    const secret = readFileSync(path, "utf8").trim();
    if (!secret) throw new Error("it is empty, so delete it");
    return secret;
  } catch (error) {
    throw new Failure(`zones need the secret in ${path}: ${systemMessage(error)}`);
  }
}

export function veilFor(zones: readonly Circle[] = []): Veil {
  return zones.length > 0 ? veilOver(zones, zoneSecret()) : NO_VEIL;
}
