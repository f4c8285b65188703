import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { store } from "@/db";
import { Button } from "@/src/components/button";
import { Notice } from "@/src/components/notice";

import { countWithheldRoutes } from "../data/records";
import { askForRoutes } from "../sync";

export function WithheldNotice() {
  const { t } = useTranslation("health");
  const { data: count } = useQuery({
    queryKey: ["workouts", "health", "withheld"],
    queryFn: () => countWithheldRoutes(store),
  });
  if (!count) return null;
  return (
    <Notice
      icon="map-outline"
      title={t("withheld.title", { count })}
      message={t("withheld.message")}
    >
      <Button label={t("withheld.allow")} onPress={askForRoutes} />
    </Notice>
  );
}
