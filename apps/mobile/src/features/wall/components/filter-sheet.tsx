import { typesOf, type WallFilter, type WallRoute, yearsOf } from "@route-receipt/wall";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Label } from "@/src/components/label";
import { Pill } from "@/src/components/pill";
import { Sheet } from "@/src/components/sheet";
import { TypeFilter } from "@/src/components/type-filter";

type Props = {
  routes: readonly WallRoute[];
  filter: WallFilter;
  onChange: (change: WallFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ routes, filter, onChange, onClose }: Props) {
  const { t } = useTranslation(["wall", "common"]);
  return (
    <Sheet title={t("filters.title")} onClose={onClose} previews>
      <Label size="caption" tone="muted">
        {t("filters.type")}
      </Label>
      <View className="-mx-4">
        <TypeFilter
          types={typesOf(routes)}
          chosen={filter.types ?? []}
          onChange={(types) => onChange({ types })}
        />
      </View>
      <Label size="caption" tone="muted" className="mt-2">
        {t("filters.year")}
      </Label>
      <View className="flex-row flex-wrap gap-x-1.5">
        {[undefined, ...yearsOf(routes)].map((year) => (
          <Pill
            key={year ?? 0}
            label={year?.toString() ?? t("filters.allYears")}
            on={filter.year === year}
            onPress={() => onChange({ year })}
          />
        ))}
      </View>
    </Sheet>
  );
}
