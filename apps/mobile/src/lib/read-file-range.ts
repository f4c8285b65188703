import { type File, FileMode } from "expo-file-system";

/** Opens the file for each read, so that no handle is left to close. */
export function readFileRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}
