import { ZONE_RADIUS_M } from "@route-receipt/workout";
import { z } from "zod";

export const MAX_LABEL_LENGTH = 40;
/** Wide enough for all the scattered starts of one place. */
export const USUAL_RADIUS_M = 200;

export const zoneSchema = z.object({
  id: z.string(),
  label: z.string().trim().min(1).max(MAX_LABEL_LENGTH),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  radiusM: z.int().min(ZONE_RADIUS_M.min).max(ZONE_RADIUS_M.max),
});
