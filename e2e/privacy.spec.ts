import { printReceipt } from "@route-receipt/receipt";
import { displace, outlineOf, trackFromSegments } from "@route-receipt/workout";
import { DAY_MS, leg, LISBON, MAY_MORNING_MS, settledAlong } from "@route-receipt/workout/testing";

import { alphaAt, exportedBy, shareUnlike } from "./support/exports";
import { healthWorkout, seedHealthStore, waitForImport } from "./support/health";
import { button } from "./support/locators";
import { expect, openApp, test } from "./support/test";

const paper = (page) => page.getByRole("img", { name: /ROUTE RECEIPT/i });

/** North from the door to the edge of a 200 m zone, then east. All that may be shared is a level line. */
function runOn(day, eastM = 1200) {
  const startMs = MAY_MORNING_MS + day * DAY_MS;
  const north = leg({ startMs, metres: 188, bearing: 0 });
  const east = leg({ startMs: startMs + 47_000, from: displace(LISBON, 0, 188), metres: eastM });
  const points = [...north, ...east.slice(1)];
  return { ...healthWorkout({ sourceId: `run ${day}` }, points), east };
}
const RUN = runOn(0);
/** Stays inside the zone, so that a masked receipt has no route at all. */
const strollOn = (day) => runOn(day, 20);

/** The first run's receipt, with these points as its route. */
function receiptShowing(points, { masked }) {
  const { workout, route } = settledAlong(RUN.segments[0], RUN.summary);
  return printReceipt(
    {
      kind: "workout",
      workout: { ...workout, cityName: "Lisbon" },
      outline: outlineOf(trackFromSegments([points]), masked),
      splits: route.splits.km,
      feats: { streakDays: 1, isLongest: false },
    },
    {
      templateId: "standard",
      materialId: "plain",
      units: "km",
      weekStart: 1,
      showSplits: true,
      freeMark: true,
    },
  );
}
const WHOLE = receiptShowing(RUN.segments[0], { masked: false });
const OUTSIDE_ZONE = receiptShowing(RUN.east, { masked: true });
/** A few dozen pixels. Even 50 m of the line inside the zone would change thousands. */
const SAME = 0.00002;

async function openWith(page, runs, path) {
  await seedHealthStore(page, {
    workouts: runs.map(({ summary, segments }) => ({ summary, segments })),
  });
  await openApp(page, { path });
  await waitForImport(page);
}

async function openFirstRun(page) {
  await page.goto("/day/2026-05-03");
  await page.getByRole("button", { name: /^Run/ }).click();
  await expect(paper(page)).toHaveAccessibleName(/Lisbon/i);
}

/** The map opens on the latest start, and has come to rest once a zone can be added. */
async function holdMiddleOfMap(page) {
  await button(page, "Add zone").waitFor();
  await page.getByLabel("Map of your routes and privacy zones").hover();
  await page.mouse.down();
  await page.getByRole("heading", { name: "New zone" }).waitFor();
  await page.mouse.up();
}

test("Acceptance check 5: Privacy zone masking", async ({ page }) => {
  await openWith(page, [RUN], "/");
  await openFirstRun(page);
  const before = await exportedBy(button(page, "Share"));
  expect(shareUnlike(before.png, WHOLE)).toBeLessThan(SAME);

  await page.goto("/profile");
  await page.getByRole("button", { name: /Privacy zones/ }).click();
  await holdMiddleOfMap(page);
  await page.getByRole("textbox", { name: "Label" }).fill("Home");
  await button(page, "Save zone").click();
  await expect(button(page, "Edit Home, 200 m")).toBeVisible();

  await openFirstRun(page);
  const { png } = await exportedBy(button(page, "Share"));
  expect(shareUnlike(png, OUTSIDE_ZONE)).toBeLessThan(SAME);
  expect(shareUnlike(png, WHOLE)).toBeGreaterThan(100 * SAME);
  // Along each torn edge only the tips of the teeth are paper.
  const clearShareOf = (y) =>
    Array.from({ length: png.width }, (_, x) => alphaAt(png, x, y)).filter((alpha) => alpha === 0)
      .length / png.width;
  expect(clearShareOf(0)).toBeGreaterThan(0.9);
  expect(clearShareOf(png.height - 1)).toBeGreaterThan(0.9);
  expect(clearShareOf(png.height >> 1)).toBe(0);
});

test("the first share from a frequent place offers to hide it, and that share is masked", async ({
  page,
}) => {
  await openWith(page, [RUN, runOn(2, 2000), runOn(4, 3000)], "/");
  await openFirstRun(page);
  await button(page, "Share").click();
  await expect(page.getByText(/3 of your workouts.*harder to find/)).toBeVisible();
  const { png } = await exportedBy(button(page, "Hide"));
  expect(shareUnlike(png, OUTSIDE_ZONE)).toBeLessThan(SAME);
});

test("routes that are masked together each keep their own shape", async ({ page }) => {
  const southward = (day) => {
    const { summary } = runOn(day);
    return {
      summary,
      segments: [leg({ startMs: summary.startMs, metres: 1388, bearing: 200 - day * 9 })],
    };
  };
  await openWith(page, [southward(-4), southward(-2), RUN], "/zones");
  await button(page, "Hide").first().click();
  await expect(button(page, "Edit Zone 1, 200 m")).toBeVisible();
  await page.goto("/summary/week/2026-05-03");
  await exportedBy(button(page, "Share"));
  await openFirstRun(page);
  const { png } = await exportedBy(button(page, "Share"));
  expect(shareUnlike(png, OUTSIDE_ZONE)).toBeLessThan(SAME);
});

test("a suggested zone is resized, previewed, swiped away and brought back", async ({ page }) => {
  await openWith(page, [RUN, runOn(2), strollOn(4)], "/zones");
  await button(page, "Hide").click();
  await button(page, "Edit Zone 1, 200 m").click();
  const slider = page.getByRole("slider", { name: "Radius" });
  const track = await slider.boundingBox();
  await page.mouse.move(track.x + track.width / 9, track.y + track.height / 2);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width + 10, track.y + track.height / 2, { steps: 5 });
  await page.mouse.up();
  await button(page, "Smaller radius").click();
  await page.getByRole("textbox", { name: "Label" }).fill(" ");
  await expect(button(page, "Save zone")).toBeDisabled();
  await page.getByRole("textbox", { name: "Label" }).fill("Flat");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await button(page, "Save zone").click();

  await button(page, "See a receipt as it will be shared").click();
  await expect(paper(page)).toHaveAccessibleName(/free version/i);
  await expect(paper(page)).not.toHaveAccessibleName(/drawing of the route|Lisbon/i);
  await button(page, "Back").click();

  const row = await page.getByText("950 m").boundingBox();
  await page.mouse.move(250, row.y);
  await page.mouse.down();
  await page.mouse.move(30, row.y, { steps: 10 });
  await page.mouse.up();
  await button(page, "Undo").click();
  await expect(button(page, "Edit Flat, 950 m")).toBeVisible();
  await button(page, "Delete Flat").click();
  await expect(button(page, "Hide")).toBeVisible();
});

test("with no routes yet, a zone can be put where the user is, and hides routes on screen once asked to", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: LISBON.lat, longitude: LISBON.lon });
  await openApp(page, { path: "/zones" });
  await button(page, "Add a zone where I am").click();
  await button(page, "Save zone").click();
  await expect(button(page, "Edit Zone 1, 200 m")).toBeVisible();

  await openWith(page, [strollOn(0)], "/");
  await openFirstRun(page);
  await expect(paper(page)).toHaveAccessibleName(/drawing of the route/i);
  await page.goto("/zones");
  await page.getByRole("switch", { name: "Hide zones on this phone too" }).click();
  await expect(page.getByRole("switch", { name: "Hide zones on this phone too" })).toBeChecked();
  await page.goto("/day/2026-05-03");
  await page.getByRole("button", { name: /^Run/ }).click();
  await expect(paper(page)).toBeVisible();
  await expect(paper(page)).not.toHaveAccessibleName(/drawing of the route|Lisbon/i);
});
