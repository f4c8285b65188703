/** A file that can be read at any offset. Node, a browser and a phone can each supply one. */
export type SourceFile = {
  /** As the user should see it. Folders are separated by slashes. */
  name: string;
  size: number;
  /** Is never asked to read past `size`. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Found in a folder, not picked by name: if it is a photo or a note, nothing is said. */
  incidental?: boolean;
};

export function fileFromBytes(name: string, bytes: Uint8Array): SourceFile {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function baseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1);
}
