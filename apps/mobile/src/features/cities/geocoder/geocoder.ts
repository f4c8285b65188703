import type { Position } from "@route-receipt/workout";

import type { CityName } from "../domain/areas";

/** Null where there is no city. Rejects when it cannot answer now, as when offline. */
export type Geocoder = (position: Position) => Promise<CityName | null>;
