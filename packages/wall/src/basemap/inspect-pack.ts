import { metresPerWorldUnit, type Position, positionAt, WORLD_UNITS } from "@route-receipt/workout";

import { middleOf } from "../camera";
import { openArchive, PackError, type ReadRange } from "./archive";
import type { SchemaId } from "./schemas";

export type PackFacts = { schema: SchemaId; middle: Position; widthM: number; heightM: number };

/** Checks a file before it is kept as a street pack. Rejects with a `PackError` that says why not. */
export async function inspectPack(read: ReadRange): Promise<PackFacts> {
  try {
    const { schema, bounds, minZoom, maxZoom, readTile } = await openArchive(read);
    if (maxZoom <= schema.fromZoom) throw new PackError("noStreets");
    if (bounds.minX >= bounds.maxX || bounds.minY >= bounds.maxY) throw new PackError("damaged");

    // A pack may be gigabytes, so only the tile under its middle is tried at each zoom.
    const { x, y } = middleOf(bounds);
    for (let z = minZoom; z <= maxZoom; z++) {
      const side = WORLD_UNITS / 2 ** z;
      await readTile({ z, x: Math.floor(x / side) % 2 ** z, y: Math.floor(y / side) });
    }

    const middle = positionAt(x, y);
    const metresPerUnit = metresPerWorldUnit(middle.lat);
    return {
      schema: schema.id,
      middle,
      widthM: (bounds.maxX - bounds.minX) * metresPerUnit,
      heightM: (bounds.maxY - bounds.minY) * metresPerUnit,
    };
  } catch (cause) {
    throw cause instanceof PackError ? cause : new PackError("damaged", { cause });
  }
}
