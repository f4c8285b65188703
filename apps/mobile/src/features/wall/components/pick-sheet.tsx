import type { WallRoute } from "@route-receipt/wall";
import { printNumber } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/button";
import { Sheet } from "@/src/components/sheet";

import { RouteRow } from "./route-row";
import { useWording } from "../hooks/use-wording";

type Props = {
  routes: readonly WallRoute[];
  onOpen: (route: WallRoute) => void;
  onListAll: () => void;
  onClose: () => void;
};

const SHOWN = 4;

/** For a tap where several routes run together. */
export function PickSheet({ routes, onOpen, onListAll, onClose }: Props) {
  const { t } = useTranslation("wall");
  const title = t("pick.title", { routes: useWording().routes(routes.length) });
  return (
    <Sheet title={title} onClose={onClose} previews>
      {routes.slice(0, SHOWN).map((route) => (
        <RouteRow key={route.workout.id} route={route} onOpen={onOpen} />
      ))}
      {routes.length > SHOWN && (
        <Button
          look="secondary"
          className="mt-2"
          label={t("pick.all", { number: printNumber(routes.length) })}
          onPress={onListAll}
        />
      )}
    </Sheet>
  );
}
