import fc from "fast-check";
import { expect, it, vi } from "vitest";

import { readAllWorkouts } from "@/src/features/workouts/data/read-workouts";
import { createPhone } from "@/test/recording-phone";

import { activeMsAt } from "./domain/session";

const event = fc.record({
  name: fc.constantFrom(
    "move",
    "move",
    "move",
    "pause",
    "resume",
    "lockPause",
    "lockResume",
    "wait",
    "setClock",
    "toggleHealth",
    "end",
  ),
  seconds: fc.integer({ min: 1, max: 90 }),
  /** The app dies after this many more steps of storage or the health store, and perhaps again as it starts. */
  kills: fc.array(
    fc.record({ afterSteps: fc.nat(24), reboots: fc.boolean(), inBackground: fc.boolean() }),
    { maxLength: 2 },
  ),
});

it("loses no fix, makes no negative time and saves one copy, wherever the app is killed", async () => {
  vi.spyOn(console, "warn").mockImplementation(() => {});
  const story = fc.asyncProperty(
    fc.constantFrom("run", "strength"),
    fc.array(event, { maxLength: 12, size: "max" }),
    async (type, events) => {
      const phone = createPhone();
      const saved = vi.spyOn(phone.health, "saveWorkout");
      let app = await phone.openApp();
      let mayWrite = true;
      let shownM = 0;
      let livedSeconds = 0;
      await app.recorder.start(type);

      const happenings = {
        move: (seconds) => app.recorder.take(phone.move(seconds).filter(() => type === "run")),
        pause: () => app.recorder.press("pause"),
        resume: () => app.recorder.press("resume"),
        lockPause: () => phone.pressOnLockScreen("pause"),
        lockResume: () => phone.pressOnLockScreen("resume"),
        wait: phone.wait,
        setClock: (seconds) => void (phone.time.wallMs += (seconds - 45) * 60_000),
        toggleHealth: () =>
          phone.health.setAccess({
            read: "granted",
            write: (mayWrite = !mayWrite) ? "granted" : "denied",
          }),
        end: async () => (await app.recorder.end())?.sending,
      };

      for (const { name, seconds, kills } of events) {
        const fixesBefore = phone.count("fixes");
        livedSeconds += seconds;
        let work = () => happenings[name](seconds);
        for (const { afterSteps, reboots, inBackground } of kills) {
          app.killAfter(afterSteps);
          await Promise.race([work(), app.death]);
          app.killAfter(0);
          shownM = Math.max(shownM, app.recorder.live.get()?.distanceM ?? 0);
          if (reboots) phone.reboot();
          app = phone.runApp();
          work = () => app.recorder.launch(inBackground);
        }
        await work();

        const live = app.recorder.live.get();
        if (!live) continue;
        expect(phone.count("fixes")).toBeGreaterThanOrEqual(fixesBefore);
        expect(live.distanceM).toBeGreaterThanOrEqual(shownM);
        expect(activeMsAt(live.session, live.session.lastSeenMs)).toBeGreaterThanOrEqual(0);
        for (const { startMs, endMs } of live.session.pauses)
          expect(endMs).toBeGreaterThanOrEqual(startMs);
        shownM = live.distanceM;
      }

      await happenings.end();
      phone.health.setAccess({ read: "granted", write: "granted" });
      const { store } = await phone.openApp();
      const [workout, ...others] = await readAllWorkouts(store);
      expect(others).toEqual([]);
      expect(workout.distanceM ?? 0).toBeGreaterThanOrEqual(shownM);
      expect(workout.activeSeconds).toBeLessThanOrEqual(Math.max(1, livedSeconds));
      expect(await phone.inHealth()).toMatchObject([
        { summary: { activeSeconds: workout.activeSeconds } },
      ]);

      saved.mockClear();
      await phone.openApp();
      expect(saved).not.toHaveBeenCalled();
    },
  );
  await fc.assert(story, { numRuns: 80 });
}, 120_000);
