import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { type Chunks, kindOfFile } from "./file-kinds";

const outbox = (): Directory => new Directory(Paths.cache, "outbox");

export function emptyOutbox(): void {
  if (outbox().exists) outbox().delete();
}

/** Opens the system's share sheet on a temporary file. It masks nothing: `share` does. */
export async function handOver(fileName: string, chunks: Chunks): Promise<void> {
  emptyOutbox();
  const file = new File(outbox(), fileName);
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    for await (const chunk of chunks) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  await shareAsync(file.uri, kindOfFile(fileName));
  // On Android the receiving app may still be reading, so the file waits for the next share or launch.
  if (Platform.OS === "ios") emptyOutbox();
}
