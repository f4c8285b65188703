import {
  belongsOnWall,
  groupBy,
  type Outline,
  type Totals,
  totalsOf,
  type Workout,
  WORKOUT_TYPES,
  type WorkoutType,
} from "@route-receipt/workout";

export type WallRoute = { workout: Workout; outline: Outline };

/** Whatever is left out or empty is not filtered on. A `cityId` of null is the unknown city. */
export type WallFilter = { cityId?: string | null; types?: readonly WorkoutType[]; year?: number };

export type CityTally = Totals & { cityId: string | null; cityName: string | null };

function yearOf({ localDate }: Workout): number {
  return Number(localDate.slice(0, 4));
}

function passesFilter(workout: Workout, { cityId, types = [], year }: WallFilter): boolean {
  return (
    (cityId === undefined || workout.cityId === cityId) &&
    (types.length === 0 || types.includes(workout.type)) &&
    (year === undefined || yearOf(workout) === year)
  );
}

/** Leaves out duplicates, hidden workouts, virtual rides, and routes that a privacy zone hides wholly. */
export function pairRoutes(
  workouts: readonly Workout[],
  outlines: ReadonlyMap<string, Outline>,
): WallRoute[] {
  return workouts.flatMap((workout) => {
    const outline = outlines.get(workout.id);
    return outline && belongsOnWall(workout) ? [{ workout, outline }] : [];
  });
}

export function selectRoutes(routes: readonly WallRoute[], filter: WallFilter): WallRoute[] {
  return routes.filter(({ workout }) => passesFilter(workout, filter));
}

export function totalsOfRoutes(routes: readonly WallRoute[]): Totals {
  return totalsOf(routes.map(({ workout }) => workout));
}

export function typesOf(routes: readonly WallRoute[]): WorkoutType[] {
  return WORKOUT_TYPES.filter((type) => routes.some(({ workout }) => workout.type === type));
}

/** The latest first. */
export function yearsOf(routes: readonly WallRoute[]): number[] {
  return [...new Set(routes.map(({ workout }) => yearOf(workout)))].sort((a, b) => b - a);
}

/** The most used city first, and the unknown one last. */
export function tallyCities(routes: readonly WallRoute[]): CityTally[] {
  return Array.from(
    groupBy(routes, ({ workout }) => workout.cityId),
    ([cityId, inCity]) => ({
      ...totalsOfRoutes(inCity),
      cityId,
      cityName: inCity[0].workout.cityName,
    }),
  ).sort(
    (a, b) =>
      Number(a.cityId === null) - Number(b.cityId === null) ||
      b.count - a.count ||
      b.distanceM - a.distanceM,
  );
}

/** Letters that Unicode does not split into a plain one and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ı: "i",
  æ: "ae",
  œ: "oe",
  ß: "ss",
};

/** A name as people type it: "Tromsø", "TROMSO" and "São Paulo", "sao paulo" come out alike. */
export function foldName(name: string): string {
  return name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .trim();
}
