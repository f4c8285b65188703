import { type Chunks, kindOfFile } from "./file-kinds";

let lastUrl: string | null = null;

export function emptyOutbox(): void {
  if (lastUrl) URL.revokeObjectURL(lastUrl);
  lastUrl = null;
}

/** A browser's share sheet is its download. */
export async function handOver(fileName: string, chunks: Chunks): Promise<void> {
  emptyOutbox();
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  lastUrl = URL.createObjectURL(new Blob(parts, { type: kindOfFile(fileName).mimeType }));
  Object.assign(document.createElement("a"), { href: lastUrl, download: fileName }).click();
}
