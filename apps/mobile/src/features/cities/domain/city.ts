import { z } from "zod";

export type City = { id: string; name: string; region: string | null };

export const MAX_CITY_NAME_LENGTH = 60;

export const cityNameRule = z.string().trim().min(1).max(MAX_CITY_NAME_LENGTH);
