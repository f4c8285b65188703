import type { Veil, Workout } from "@route-receipt/workout";
import { writeGpx } from "@route-receipt/workout-files/write-gpx";
import { useMutation } from "@tanstack/react-query";

import { store } from "@/db";
import { share } from "@/src/features/sharing/share";
import { readTracks } from "@/src/features/workouts/data/read-routes";
import { i18n } from "@/src/i18n";
import { explainFault } from "@/src/lib/faults";
import { showToast } from "@/src/lib/toast";

/** Its message is for the user as it stands. */
class NothingToShare extends Error {}

async function gpxBytes(workout: Workout, veil: Veil): Promise<Uint8Array> {
  const track = (await readTracks(store, [workout.id])).get(workout.id);
  if (!track) throw new NothingToShare(i18n.t("fileImport:routeUnreadable"));
  const gpx = writeGpx(workout, track, veil);
  if (!gpx) throw new NothingToShare(i18n.t("fileImport:routeHidden"));
  return new TextEncoder().encode(gpx);
}

export function useShareGpx() {
  return useMutation({
    mutationFn: (workout: Workout) =>
      share({
        perks: [],
        workoutIds: [workout.id],
        fileName: `${workout.type}-${workout.localDate}.gpx`,
        render: ({ veil }) => gpxBytes(workout, veil),
      }),
    onError: (error) =>
      showToast(error instanceof NothingToShare ? error.message : explainFault(error)),
  });
}
