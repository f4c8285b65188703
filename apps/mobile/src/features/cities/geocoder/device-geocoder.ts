import type { Position } from "@route-receipt/workout";
import {
  getForegroundPermissionsAsync,
  type LocationGeocodedAddress,
  reverseGeocodeAsync,
} from "expo-location";
import { Platform } from "react-native";

import type { Geocoder } from "./geocoder";
import { listGeocoder } from "./list-geocoder";

/** Some Android phones come without a geocoder. */
const NO_GEOCODER = "ERR_NO_GEOCODE";

async function askPlatform({ lat, lon }: Position): Promise<LocationGeocodedAddress | undefined> {
  if (Platform.OS === "android" && !(await getForegroundPermissionsAsync()).granted) return;
  try {
    return (await reverseGeocodeAsync({ latitude: lat, longitude: lon }))[0];
  } catch (error) {
    if ((error as { code?: string }).code !== NO_GEOCODER) throw error;
  }
}

/** The bundled list answers where the platform has no geocoder to offer, or knows no city. */
export const deviceGeocoder: Geocoder = async (position) => {
  const address = await askPlatform(position);
  if (!address?.city) return listGeocoder(position);
  return { name: address.city, region: address.region ?? address.country };
};
