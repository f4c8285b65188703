import { useTranslation } from "react-i18next";

import { Waiting } from "@/src/components/blank-slate";
import { Screen } from "@/src/components/screen";
import { ZoneWorkbench } from "@/src/features/privacy/components/zone-workbench";
import { useSurroundings, useZones } from "@/src/features/privacy/hooks/use-zones";

export function ZonesScreen() {
  const { t } = useTranslation("privacy");
  const zones = useZones();
  const surroundings = useSurroundings();
  if (surroundings) return <ZoneWorkbench zones={zones} surroundings={surroundings} />;
  return (
    <Screen title={t("title")} exit="back">
      <Waiting />
    </Screen>
  );
}
