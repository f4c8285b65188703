import { getSystemErrorMap } from "node:util";

/** Ends the command with its message and no stack trace. */
export class Failure extends Error {}

/** File names are other people's text, and may hold escapes that a terminal would obey. */
export function complain(message: string): void {
  console.error(message.replace(/\p{Cc}/gu, "?"));
}

/** "no such file or directory", without Node's code and call. */
export function systemMessage(error: unknown): string {
  const { errno = 0, message } = error as NodeJS.ErrnoException;
  return getSystemErrorMap().get(errno)?.[1] ?? message;
}
