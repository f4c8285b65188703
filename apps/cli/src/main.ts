#!/usr/bin/env node
import { Command, CommanderError } from "commander";

import { addListCommand } from "./commands/list";
import { addPrintCommand } from "./commands/print";
import { addWallCommand } from "./commands/wall";
import { complain, Failure } from "./terminal";
import manifest from "../../../package.json";

const EXIT_CODES = { failure: 1, usage: 2 } as const;

const program = new Command("route-receipt")
  .description("Prints workout files as thermal receipts and route walls. Nothing is uploaded.")
  .version(manifest.version)
  .showHelpAfterError("Add --help for the options.")
  .exitOverride()
  .addHelpText(
    "after",
    `
A path is a GPX, TCX or FIT file, an Apple Health export, a backup, or a folder or zip of those.

Examples:
  route-receipt print morning.fit
  route-receipt print export.zip --period week --zone 38.7223,-9.1393,200 --out week.png
  route-receipt list ~/Downloads/strava --json`,
  );
addPrintCommand(program);
addWallCommand(program);
addListCommand(program);

// `route-receipt list | head` closes the pipe early, and that is no fault.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
  if (error.code !== "EPIPE") throw error;
});

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exitCode = error.exitCode && EXIT_CODES.usage;
  else if (error instanceof Failure) {
    complain(`error: ${error.message}`);
    process.exitCode = EXIT_CODES.failure;
  } else throw error;
}
