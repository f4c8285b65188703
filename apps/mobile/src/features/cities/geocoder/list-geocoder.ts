import type { Geocoder } from "./geocoder";

/** The list is megabytes, so it is loaded only once a workout needs it. */
export const listGeocoder: Geocoder = async (position) => {
  const { cityAt } = await import("@route-receipt/wall/places");
  const city = cityAt(position);
  return city && { name: city.name, region: city.region ?? city.country };
};
