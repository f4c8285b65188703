import { useTranslation } from "react-i18next";

import { Fault, Waiting } from "@/src/components/blank-slate";
import { Screen } from "@/src/components/screen";
import { PackShelf } from "@/src/features/map/components/pack-shelf";
import { useStreetPacks } from "@/src/features/map/hooks/use-street-packs";

export function StreetMapsScreen() {
  const { t } = useTranslation("map");
  const { data: packs, error, refetch } = useStreetPacks();
  return (
    <Screen title={t("title")} exit="back">
      {packs ? (
        <PackShelf packs={packs} />
      ) : error ? (
        <Fault error={error} onRetry={refetch} />
      ) : (
        <Waiting />
      )}
    </Screen>
  );
}
