import { POSTER_SCALES, posterTitle, type WallRoute } from "@route-receipt/wall";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { store } from "@/db";
import { useAtlas } from "@/src/features/map/hooks/use-atlas";
import { useSharingVeil } from "@/src/features/privacy/hooks/use-veil";
import { useIsPro } from "@/src/features/pro/hooks/use-entitlement";
import { useShare } from "@/src/features/sharing/use-share";
import { i18n } from "@/src/i18n";

import { readRoutesOf } from "../data/read-wall";
import { type PosterDesign, renderPoster } from "../render-poster";

export type PosterSize = keyof typeof POSTER_SCALES;

const PREVIEW_SCALE = 1.2;
const TYPING_PAUSE_MS = 400;

/** A preview of exactly what would be shared, and the sharing itself. */
export function usePoster(routes: readonly WallRoute[], design: PosterDesign) {
  const workouts = routes.map(({ workout }) => workout);
  const workoutIds = workouts.map(({ id }) => id);
  const atlas = useAtlas();
  const sharingVeil = useSharingVeil();
  const isPro = useIsPro();
  const sharing = useShare();

  const [title, setTitle] = useState(design.title);
  useEffect(() => {
    const timer = setTimeout(() => setTitle(design.title), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [design.title]);

  const previewed = { ...design, title, freeMark: !isPro };
  const preview = useQuery({
    queryKey: ["workouts", "poster", workoutIds, sharingVeil, previewed, atlas !== null],
    queryFn: async ({ signal }) => {
      const visible = await readRoutesOf(store, workouts, sharingVeil);
      if (visible.length === 0) return null;
      const options = { ...previewed, atlas, signal, scale: PREVIEW_SCALE };
      const base64 = await renderPoster(visible, options, (image) => image.encodeToBase64());
      return {
        uri: `data:image/png;base64,${base64}`,
        defaultTitle: posterTitle(visible, design.wording),
      };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const share = (size: PosterSize) =>
    sharing.mutate({
      perks: [`wall:${design.view}`],
      workoutIds,
      fileName: `route-wall-${design.view}.png`,
      render: async ({ veil, freeMark }) => {
        const visible = await readRoutesOf(store, workouts, veil);
        if (visible.length === 0) throw new Error(i18n.t("wall:poster.allHidden"));
        const options = { ...design, freeMark, atlas, scale: POSTER_SCALES[size] };
        return renderPoster(visible, options, (image) => image.encodeToBytes());
      },
    });

  return { preview, share, isSharing: sharing.isPending };
}
