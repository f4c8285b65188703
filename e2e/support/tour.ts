import type { Page } from "@playwright/test";

import { type Move, scriptGps } from "./gps";
import { seedHealthStore, waitForImport } from "./health";
import { openApp } from "./open-app";
import { expect, type Guide, guideTo, type Visitor } from "./tour-guide";

/** A Sunday in San Francisco, just after the sample history's long run. */
const MORNING = new Date("2026-10-25T10:30:00-07:00");

async function tourOnboarding({ page, button, press, picture, stop }: Guide) {
  await stop("welcome-receipt", button("Continue"));
  await press("Continue");
  await stop("welcome-wall", button("Continue"));
  await press("Continue");
  await stop("welcome-privacy", button("Get started"));
  await press("Get started");
  await expect(picture(/ROUTE RECEIPT/i)).toBeVisible();
  await waitForImport(page);
  await press("Back");
}

async function tourReceipts({ button, press, picture, stop, sheet }: Guide) {
  await stop("home", button(/^Run ·/));
  await sheet("home-calendar", "Go to a date");
  await press(/^Run ·/);
  await stop("receipt", picture(/ROUTE RECEIPT/i));
  await sheet("receipt-templates", "Template");
  await sheet("receipt-papers", "Paper");
  await sheet("receipt-more", "More");
  await sheet("receipt-edit", "Edit workout");
  await sheet("receipt-offer-to-hide", "Share", "Cancel");
  await press("Back");
}

async function tourSummaries({ button, press, choose, tab, picture, stop }: Guide) {
  await tab("Summaries");
  await stop("summary-week", picture(/week/i));
  await choose(/^Month/);
  await stop("paywall", button("Purchase"));
  await press("Purchase");
  await stop("summary-month", picture(/October 2026/i));
  await choose(/^Year/);
  await stop("summary-year", picture(/annual report/i));
}

async function tourWall({
  page,
  button,
  press,
  choose,
  tab,
  picture,
  stop,
  sheet,
  closeSheet,
}: Guide) {
  await tab("Wall");
  await stop("wall-all-cities", picture(/^Line view/));
  // The middle of San Francisco, where many routes overlap.
  const { width, height } = (await picture(/^Line view/).boundingBox())!;
  await picture(/^Line view/).click({ position: { x: 0.55 * width, y: 0.33 * height } });
  await stop("wall-pick", page.getByRole("dialog", { name: /pass here/ }));
  await closeSheet();
  await sheet("wall-filter", "All types");
  await press("All cities");
  await stop("wall-cities", page.getByRole("dialog"));
  await press("Edit Barcelona");
  await stop("wall-edit-city", button("Save"));
  await press("Close");
  await choose(/^San Francisco/);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  for (const view of ["Line", "Heat", "Map"]) {
    await choose(new RegExp(view));
    await stop(`wall-${view.toLowerCase()}`, picture(new RegExp(`^${view} view`)));
  }
  await sheet("wall-poster", "Share as poster");
  await choose(/Grid/);
  await stop("wall-grid", button("Arrange grid"));
  await sheet("wall-arrange", "Arrange grid");
  await press("Show as list");
  await stop("wall-list", button("Show as picture"));
}

async function tourProfile({ button, press, tab, heading, stop, sheet, screen }: Guide) {
  await tab("Profile");
  await stop("profile", heading("Profile"));
  await screen("zones", "Privacy zones");
  await press("Add zone");
  await stop("zones-editor", button("Save zone"));
  await press("Save zone");
  await stop("zones-saved", button(/^Edit .* m$/));
  await press("Back");
  for (const title of ["Widgets", "Street maps", "Import files"]) {
    await screen(title.toLowerCase().replace(" ", "-"), title);
    await press("Back");
  }
  await sheet("profile-erase", /Erase the app's data/, "Cancel");
  await sheet("profile-policy", /Privacy policy/);
  await screen("licences", "Licences and map credits");
  await sheet("licences-text", /^OpenStreetMap/);
  await press("Back");
}

async function tourRecorder({ page, button, press, tab, stop }: Guide, move: Move) {
  await tab("Home");
  await press("Record");
  await stop("recorder", button("Start"));
  await press("Start");
  await button("Pause").waitFor();
  await move(0, 1);
  await move(1200, 390);
  await stop("recorder-running", page.getByRole("group", { name: "Distance 1.20 km" }));
  await press("Pause");
  await stop("recorder-paused", button("Resume"));
  await press("Back");
  await stop("home-recording", page.getByTestId("live-frame"));
}

async function tourWithSample(page: Page, visit: Visitor): Promise<void> {
  const guide = guideTo(page, visit);
  await page.clock.setSystemTime(MORNING);
  const move = await scriptGps(page);
  await openApp(page, { history: "sample", onboarded: false });
  for (const leg of [tourOnboarding, tourReceipts, tourSummaries, tourWall, tourProfile])
    await leg(guide);
  await tourRecorder(guide, move);
}

/** A new user who refuses health access, and so has nothing to show yet. */
async function tourWithNothing(page: Page, visit: Visitor): Promise<void> {
  const { press, tab, button, heading, picture, stop } = guideTo(page, visit);
  await page.clock.setSystemTime(MORNING);
  await seedHealthStore(page, {
    access: { read: "unasked", write: "unasked" },
    answer: { read: "denied", write: "denied" },
  });
  await openApp(page, { onboarded: false });
  await press("Skip");
  await stop("welcome-health", heading("Bring in your workouts"));
  await press("Continue");
  await stop("empty-home", page.getByText("Health access is off"));
  await press("Record");
  await stop("empty-recorder", button("Start"));
  await press("Close");
  await tab("Summaries");
  await stop("empty-summary", picture(/no sale/i));
  await tab("Wall");
  await stop("empty-wall", button("Record a workout"));
  await tab("Profile");
  await stop("empty-profile", heading("Profile"));
}

/** Between them they pass every screen. Each needs a browser context of its own. */
export const TOURS = { "the sample history": tourWithSample, "no workouts": tourWithNothing };
