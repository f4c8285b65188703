import { execFileSync, spawnSync } from "node:child_process";
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";

import { displace } from "@route-receipt/workout";
import { DAY_MS, leg, LISBON, MAY_MORNING_MS } from "@route-receipt/workout/testing";
import {
  gpxOf,
  healthExportOf,
  healthWorkoutOf,
  routeReference,
  tcxOf,
} from "@route-receipt/workout-files/testing";
import { PNG } from "pngjs";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const RUN_SCRIPT = join(import.meta.dirname, "../scripts/run.mjs");
const folder = mkdtempSync(join(tmpdir(), "route-receipt-"));
const points = leg({ metres: 2500, everySeconds: 5 });

function write(path: string, content: string) {
  mkdirSync(dirname(join(folder, path)), { recursive: true });
  writeFileSync(join(folder, path), content);
}
const read = (path: string) => readFileSync(join(folder, path));

/** Runs it as `npm run cli` does when the user stands in the scratch folder. */
function cli(command: string, home = "home") {
  const HOME = join(folder, home);
  const env = { ...process.env, INIT_CWD: folder, HOME, XDG_CONFIG_HOME: HOME, APPDATA: HOME };
  return spawnSync(process.execPath, [RUN_SCRIPT, ...command.split(" ")], {
    env,
    encoding: "utf8",
  });
}

beforeAll(() => {
  execFileSync(process.execPath, [RUN_SCRIPT, "--version"]);
  write("runs/newest.gpx", gpxOf(points));
  write("runs/newest.tcx", tcxOf([{ tracks: [points], distanceM: 2510 }]));
  write("runs/2025/older.gpx", gpxOf(leg({ startMs: MAY_MORNING_MS - 200 * DAY_MS })));
  write("runs/broken.gpx", "");
  write("runs/notes.txt", "Felt good.");
  symlinkSync(join(folder, "runs"), join(folder, "runs/2025/loop"), "junction");
});
afterAll(() => rmSync(folder, { recursive: true }));

describe("list", () => {
  it("prints JSON, names the skipped file, and succeeds", () => {
    const { status, stdout, stderr } = cli("list runs --json");
    const { workouts, totals, skipped } = JSON.parse(stdout);
    expect([status, stderr]).toEqual([0, "skipped runs/broken.gpx: The file is empty.\n"]);
    expect(workouts).toHaveLength(3);
    expect(workouts).toContainEqual({
      type: "run",
      startUtc: "2026-05-03T06:30:00Z",
      localDate: "2026-05-03",
      activeSeconds: 625,
      distanceM: 2500,
      hasRoute: true,
      city: "Lisbon",
      splits: [
        { distanceM: 1000, seconds: 250 },
        { distanceM: 1000, seconds: 250 },
        { distanceM: 500, seconds: 125 },
      ],
      duplicate: true,
    });
    expect(totals).toEqual({ count: 2, distanceM: 3510 });
    expect(skipped).toEqual([{ file: "runs/broken.gpx", reason: "The file is empty." }]);
  });

  it("prints a table in miles", () => {
    expect(cli("list runs/newest.gpx --units mi").stdout).toMatch(
      /^2026-05-03 07:30 +run +1.55 mi +10:25 +6:42 \/mi +Lisbon\n/,
    );
  });

  it("finds the routes beside a Health export's XML", () => {
    const times = { startMs: MAY_MORNING_MS, endMs: MAY_MORNING_MS + 625_000 };
    write(
      "health/export.xml",
      healthExportOf(healthWorkoutOf(times, { children: routeReference("1.gpx") })),
    );
    write("health/workout-routes/1.gpx", gpxOf(points));
    expect(JSON.parse(cli("list health/export.xml --json").stdout).workouts).toMatchObject([
      { hasRoute: true },
    ]);
  });

  it("fails when it read no workout, and says why of each path", () => {
    const { status, stderr } = cli("list missing\x1b[2J.gpx runs/notes.txt");
    expect(status).toBe(1);
    expect(stderr).toMatch(
      /missing\?\[2J.gpx: .*no such file.*\n.*notes.txt: This is not a GPX.*\nerror: no workouts/,
    );
  });
});

describe("print", () => {
  it("writes the newest workout as a PNG that is transparent outside the paper", () => {
    expect(cli("print runs").stdout).toBe("receipt-2026-05-03.png\n");
    const { data, width, height } = PNG.sync.read(read("receipt-2026-05-03.png"));
    const alphaAt = (x: number, y: number) => data[(y * width + x) * 4 + 3];
    expect([alphaAt(0, 0), alphaAt(width >> 1, height >> 1)]).toEqual([0, 255]);
  });

  it("writes a week as SVG", () => {
    expect(cli("print runs --period week --out week.svg").status).toBe(0);
    expect(read("week.svg").toString()).toMatch(/^(<\?xml.*?>\s*)?<svg/);
  });

  it("draws the same picture whatever lies inside a zone, and keeps one secret", () => {
    const detour = points.map((point, i) =>
      i < 5 ? { ...point, ...displace(point, 0, 5 - i) } : point,
    );
    const stated = (track: typeof points) => tcxOf([{ tracks: [track], distanceM: 900 }]);
    write("straight.tcx", stated(points));
    write("detour.tcx", stated(detour));
    const zone = `--zone ${LISBON.lat},${LISBON.lon},200 --zone -33.9,151.2,100 --period day`;
    cli(`print straight.tcx ${zone} --out straight.svg`);
    cli(`print detour.tcx ${zone} --out detour.svg`);
    cli("print straight.tcx --period day --out whole.svg");

    expect(read("straight.svg").equals(read("detour.svg"))).toBe(true);
    expect(read("straight.svg").equals(read("whole.svg"))).toBe(false);
    const kept = readdirSync(join(folder, "home"), { recursive: true, encoding: "utf8" });
    expect(kept.filter((path) => path.endsWith("zone-secret"))).toHaveLength(1);
  });

  it("prints nothing rather than leave a zone unmasked", () => {
    const { status, stderr } = cli(
      "print runs/newest.gpx --zone 38.7,-9.1,200 --out leak.svg",
      "runs/notes.txt",
    );
    expect([status, stderr]).toEqual([1, expect.stringContaining("zones need the secret")]);
    expect(readdirSync(folder)).not.toContain("leak.svg");
  });

  it.each([
    ["--period month", 2, "day, week"],
    ["--out receipt.jpg", 2, ".png or .svg"],
    ["--zone 38.7,-9.1", 2, "three numbers"],
    ["--zone 138.7,-9.1,200", 2, "Latitude comes first"],
    ["--zone 38.7,-9.1,20", 2, "from 100 to 1000"],
    ["--out missing/receipt.svg", 1, "no such file"],
  ])("refuses %s", (options, status, message) => {
    expect(cli(`print runs/newest.gpx ${options}`)).toMatchObject({
      status,
      stderr: expect.stringContaining(message),
    });
  });
});

describe("wall", () => {
  it.each(["line", "grid"])("draws the %s view as a poster", (view) => {
    expect(cli(`wall runs --view ${view} --city lisbon`).stdout).toBe(`wall-${view}.png\n`);
    expect(PNG.sync.read(read(`wall-${view}.png`))).toMatchObject({ width: 1800, height: 2400 });
  });

  it.each([
    ["runs --view heat", 2, "line, grid"],
    ["runs --city Porto", 1, "There are routes in: Lisbon"],
    [`runs/2025/older.gpx --zone ${LISBON.lat},${LISBON.lon},1000`, 1, "outside the zones"],
  ])("refuses %s", (options, status, message) => {
    expect(cli(`wall ${options}`)).toMatchObject({
      status,
      stderr: expect.stringContaining(message),
    });
  });
});
