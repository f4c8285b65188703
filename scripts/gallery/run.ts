// Each other file here exports a `draw` that writes one folder of gallery/.
import { mkdir } from "node:fs/promises";
import { join } from "node:path";

const SECTIONS = ["receipts", "wall", "widgets", "screens"];

const asked = process.argv.slice(2);
for (const section of asked.length > 0 ? asked : SECTIONS) {
  const folder = join(import.meta.dirname, "../../gallery", section);
  await mkdir(folder, { recursive: true });
  const { draw } = (await import(`./${section}.ts`)) as { draw: (folder: string) => Promise<void> };
  await draw(folder);
  console.log(`Wrote gallery/${section}`);
}
