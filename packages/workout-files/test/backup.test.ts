import { packTrack } from "@route-receipt/workout";
import { leg, settledAlong, workoutAt } from "@route-receipt/workout/testing";
import { describe, expect, it } from "vitest";

import { readAll } from "./builders";
import { type BackupEntry, writeBackup } from "../src/backup";

// Too fast for a walk: cleaning it again under the type that the user chose would drop its points.
const ride = settledAlong(leg({ metres: 5000, speed: 20, everySeconds: 5 }), {
  type: "ride",
  origin: "recorder",
});
const retyped = { ...ride, workout: { ...ride.workout, type: "walk" as const }, typeChosen: true };
const hidden = {
  workout: workoutAt("2026-05-04T10:00Z", {
    hidden: true,
    origin: "health",
    sourceApp: 'a "b"\n</c> 🏃',
  }),
  route: null,
  typeChosen: false,
};

async function linesOf(entries: BackupEntry[]): Promise<string[]> {
  const lines = [];
  for await (const line of writeBackup(entries)) lines.push(line);
  return lines;
}

describe("a backup", () => {
  it("gives back each workout as it was, with its id, origin and edits", async () => {
    const { found, skipped } = await readAll({
      backup: (await linesOf([retyped, hidden])).join(""),
    });
    expect(skipped).toEqual([]);
    expect(found).toMatchObject([{ workout: retyped.workout, typeChosen: true }, hidden]);
    expect(packTrack(found[0].route!.track)).toEqual(packTrack(ride.route!.track));
    expect(found[0].route!.splits).toEqual(ride.route!.splits);
  });

  it("loses only the workout on a damaged line", async () => {
    const lines = await linesOf([retyped, hidden]);
    lines[1] = lines[1].replace(/("track":".{40}).{400}/, "$1");
    const { workouts, skipped } = await readAll({ backup: lines.join("") });
    expect([workouts, skipped]).toEqual([
      [hidden.workout],
      [{ file: "backup", reason: "damaged", detail: "line 2" }],
    ]);
  });

  it("is known to be cut off, even between two lines", async () => {
    const { workouts, skipped } = await readAll({
      backup: (await linesOf([hidden, retyped])).slice(0, 2).join(""),
    });
    expect([workouts, skipped]).toEqual([[hidden.workout], [{ file: "backup", reason: "cutOff" }]]);
  });

  it("from a newer version is refused whole", async () => {
    const newer = (await linesOf([hidden])).join("").replace('"version":1', '"version":2');
    expect(await readAll({ backup: newer })).toMatchObject({
      workouts: [],
      skipped: [{ reason: "newerBackup" }],
    });
  });
});
