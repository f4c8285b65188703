import type { Store } from "@/db/store";
import { workouts } from "@/db/tables/workouts";

/** The sample and a person's own workouts are never stored together, so any one row tells. */
export async function readHoldings({
  db,
}: Pick<Store, "db">): Promise<"nothing" | "sample" | "own"> {
  const [row] = await db.select({ origin: workouts.origin }).from(workouts).limit(1);
  if (!row) return "nothing";
  return row.origin === "sample" ? "sample" : "own";
}
