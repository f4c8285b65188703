import { Paths } from "expo-file-system";

/** Shared pictures, and the copies that the file picker makes. */
export function emptyCaches(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      // The system keeps folders of its own here, which an app may not remove.
      console.warn(`${entry.name} stays in the cache.`, error);
    }
  }
}
