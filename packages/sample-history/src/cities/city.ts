import type { WorkoutType } from "@route-receipt/workout";

/**
 * "lat,lon" pairs parted by spaces, in ten-thousandths of a degree past the city's whole degrees.
 * Where those are 37, -122, "7955,3937" is 37.7955, -122.3937.
 */
export type Plot = string;

/** A street grid: the bearing of one set of streets, and the gaps between those and between the others. */
export type District = { bearing: number; blockM: [number, number]; outline: Plot };

export type Hill = [top: Plot, heightM: number, radiusM: number];

/** A loop through `via`, unless it turns round at the last place or finishes there. */
export type Itinerary = {
  via: Plot;
  finish?: "retrace" | "there";
  /** A race ends at its distance, wherever that falls. */
  stopAtM?: number;
  /** Laps of a 400 m track at the last place, which lies along this bearing. */
  oval?: { bearing: number; laps: number };
};

export type Outing =
  "easy" | "long" | "intervals" | "race" | Extract<WorkoutType, "walk" | "hike" | "ride">;

/** Ways join wherever they cross, and where one ends close to another. The names are for the reader. */
export type City = {
  timeZone: string;
  degrees: { lat: number; lon: number };
  /** Curved, free of traffic, and worth a detour. */
  paths: Record<string, Plot>;
  /** Paths that wind more than is worth plotting. */
  trails: Record<string, Plot>;
  /** Straight from corner to corner. */
  streets: Record<string, Plot>;
  bridges: Record<string, { deckM: number; plot: Plot }>;
  districts: Record<string, District>;
  hills: Record<string, Hill>;
  /** Where unplanned runs start, the usual one first. */
  doorsteps: Plot;
  /** The best loved first. */
  favourites: Partial<Record<Outing, Itinerary[]>>;
};
