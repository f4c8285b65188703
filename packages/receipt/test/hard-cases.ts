import {
  displace,
  NO_VEIL,
  periodAround,
  type PeriodKind,
  type RoutePoint,
  type SettledWorkout,
  type Units,
  type Veil,
  veilOver,
  visibleOutline,
  type Workout,
  WORKOUT_TYPES,
} from "@route-receipt/workout";
import {
  leg,
  LISBON,
  MAY_MORNING_MS,
  settled,
  settledAlong,
  workoutAt,
} from "@route-receipt/workout/testing";

import type { PeriodSubject, PrintOptions, WorkoutSubject } from "../src";

export const OPTIONS: PrintOptions = {
  templateId: "standard",
  materialId: "plain",
  units: "km",
  weekStart: 1,
  showSplits: true,
  freeMark: false,
};

/** Laps of an oval over a hill, at a speed that drifts. */
export function laps(lapM: number, count: number, speed: number, everySeconds = 5): RoutePoint[] {
  const radiusM = lapM / 7.93;
  const steps = Math.ceil((lapM * count) / speed / everySeconds);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = (2 * Math.PI * count * step) / steps;
    const wobble = 1 + 0.01 * Math.sin(step / 7.3) * Math.min(1, 400 / lapM);
    return {
      ...displace(
        LISBON,
        1.5 * radiusM * wobble * Math.sin(angle),
        radiusM * wobble * Math.cos(angle),
      ),
      timeMs:
        MAY_MORNING_MS +
        (step + (steps / 150) * Math.sin((9 * step) / steps)) * everySeconds * 1000,
      altM: 40 + (lapM / 200) * (1 + Math.sin(2 * angle)),
    };
  });
}

type Extras = { workout?: Partial<Workout>; units?: Units; veil?: Veil };

export function subjectOf({ workout, route }: SettledWorkout, extras: Extras = {}): WorkoutSubject {
  return {
    kind: "workout",
    workout: { ...workout, cityName: route && "Lisbon", ...extras.workout },
    outline: route && visibleOutline(route.track, extras.veil ?? NO_VEIL),
    splits: route?.splits[extras.units ?? "km"] ?? [],
    feats: { streakDays: 1, isLongest: false },
  };
}

export const parkRun = settledAlong(laps(5210, 1, 3.4), { energyKcal: 342 });
const inCity = (cityName: string) => subjectOf(parkRun, { workout: { cityName } });
const indoors = { startMs: MAY_MORNING_MS, utcOffsetMinutes: 60, activeSeconds: 2710 };

export function periodOf(
  kind: PeriodKind,
  workouts: Workout[],
  date = "2026-05-03",
): PeriodSubject {
  const outlines = new Map(
    workouts.filter((it) => it.hasRoute).map(({ id }) => [id, parkRun.route!.outline]),
  );
  return { kind, period: periodAround(kind, date, 1), typeFilter: [], workouts, outlines };
}

/** Every type by turns, `everyHours` apart. */
export function workoutsFrom(start: string, count: number, everyHours: number): Workout[] {
  return Array.from({ length: count }, (_, index) => {
    const type = WORKOUT_TYPES[index % WORKOUT_TYPES.length];
    const hasRoute = index % WORKOUT_TYPES.length < 4 && index % 10 !== 7;
    const distanceM =
      type === "strength" ? null : (type === "ride" ? 131_313 : 7004) + ((index * 3217) % 9000);
    return workoutAt(new Date(Date.parse(start) + index * everyHours * 3_600_000).toISOString(), {
      type,
      hasRoute,
      distanceM,
      activeSeconds: type === "ride" ? 19_000 : 4000 + index,
      energyKcal: 700,
      climbM: hasRoute ? 420 : null,
      cityName: hasRoute ? ["Lisbon", "Porto", "北京市", "Sintra"][index % 4] : null,
    });
  });
}

export const HARD_CASES = {
  "no-route": subjectOf(settled({ ...indoors, distanceM: 8200, energyKcal: 512 })),
  "no-distance": subjectOf(settled({ ...indoors, type: "strength" })),
  "longest-type-name": subjectOf(
    settled({ ...indoors, startMs: MAY_MORNING_MS + 8 * 3_600_000, type: "elliptical" }),
  ),
  "9-metres": subjectOf(settledAlong(leg({ metres: 9, speed: 1 }), { type: "walk" })),
  marathon: {
    ...subjectOf(settledAlong(laps(42_195, 1, 3.2), { distanceM: 42_195, energyKcal: 2950 })),
    feats: { streakDays: 1234, isLongest: true },
  },
  "30-hours": subjectOf(
    settledAlong(laps(161_000, 1, 1.49, 30), { type: "hike", energyKcal: 14_200 }),
  ),
  "200-km-ride": subjectOf(settledAlong(laps(200_400, 1, 7.7, 10), { type: "ride" })),
  miles: subjectOf(settledAlong(laps(40_000, 1, 8), { type: "ride" }), { units: "mi" }),
  laps: subjectOf(settledAlong(laps(400, 25, 4, 1))),
  "due-east": subjectOf(settledAlong(leg({ metres: 3000 }))),
  "due-north": subjectOf(settledAlong(leg({ metres: 3000, bearing: 0 }))),
  "date-line": subjectOf(
    settledAlong(leg({ from: { lat: -16.8, lon: 179.99 }, metres: 2500, bearing: 60 })),
  ),
  masked: subjectOf(parkRun, {
    veil: veilOver([{ ...laps(5210, 1, 3.4)[0], radiusM: 200 }], "secret"),
  }),
  "long-city": inCity(
    "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Ynys Môn, Cymru",
  ),
  chinese: inCity("乌鲁木齐市"),
  japanese: inCity("さいたま市 サッポロ 横浜"),
  korean: inCity("서울특별시"),
  cyrillic: inCity("Санкт-Петербург"),
  greek: inCity("Θεσσαλονίκη"),
  vietnamese: inCity("Thành phố Hồ Chí Minh"),
  arabic: inCity("مدينة الإسكندرية"),
  hebrew: inCity("תל אביב-יפו"),
  thai: inCity("กรุงเทพมหานคร"),
  markup: inCity(`<&"> </svg>`),
  "empty-week": periodOf("week", []),
  "busy-day": periodOf("day", workoutsFrom("2026-05-03T00:10Z", 30, 0.7)),
  "gym-week": periodOf(
    "week",
    workoutsFrom("2026-04-27T07:00Z", 20, 8).filter((it) => it.type === "strength"),
  ),
  "filtered-month": {
    ...periodOf("month", workoutsFrom("2026-03-01T00:10Z", 93, 8), "2026-03-01"),
    typeFilter: ["run", "walk", "hike", "ride", "elliptical", "strength"],
  },
  "500-workout-year": periodOf("year", workoutsFrom("2026-01-01T07:00Z", 500, 17.5)),
} satisfies Record<string, WorkoutSubject | PeriodSubject>;

export const optionsFor = (name: string): PrintOptions => ({
  ...OPTIONS,
  units: name === "miles" ? "mi" : "km",
  freeMark: true,
});
