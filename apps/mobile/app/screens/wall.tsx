import { useTranslation } from "react-i18next";

import { Fault, Waiting } from "@/src/components/blank-slate";
import { Screen } from "@/src/components/screen";
import { EmptyWall } from "@/src/features/wall/components/empty-wall";
import { RouteWall } from "@/src/features/wall/components/route-wall";
import { useWallRoutes } from "@/src/features/wall/hooks/use-wall-routes";

export function WallScreen() {
  const { t } = useTranslation();
  const { data: routes, error, refetch } = useWallRoutes();
  if (routes && routes.length > 0) return <RouteWall all={routes} />;
  return (
    <Screen title={t("tabs.Wall")}>
      {routes ? <EmptyWall /> : error ? <Fault error={error} onRetry={refetch} /> : <Waiting />}
    </Screen>
  );
}
