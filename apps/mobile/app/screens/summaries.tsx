import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { isWithin, periodAround, type PeriodKind, type WorkoutType } from "@route-receipt/workout";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen } from "@/src/components/screen";
import { TypeFilter } from "@/src/components/type-filter";
import { ensureAccess } from "@/src/features/pro/access";
import { useIsLocked } from "@/src/features/pro/hooks/use-entitlement";
import { useSettings } from "@/src/features/settings/hooks/use-settings";
import { LockedPeriod } from "@/src/features/summaries/components/locked-period";
import { PeriodPicker } from "@/src/features/summaries/components/period-picker";
import { PeriodReceipt } from "@/src/features/summaries/components/period-receipt";
import type { TabRoutes } from "@/src/lib/routes";
import { useToday } from "@/src/lib/use-today";

type Props = BottomTabScreenProps<TabRoutes, "Summaries">;

export function SummariesScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const { kind = "week", date = today } = route.params ?? {};
  const period = periodAround(kind, date, useSettings().weekStart);
  const [typeFilter, setTypeFilter] = useState<WorkoutType[]>([]);
  const isLocked = useIsLocked()(`period:${kind}`);

  async function chooseKind(chosen: PeriodKind) {
    if (await ensureAccess([`period:${chosen}`])) navigation.setParams({ kind: chosen });
  }

  const header = (
    <View className="border-b border-border bg-page pb-1">
      <View className="w-full max-w-column self-center">
        <PeriodPicker
          period={period}
          today={today}
          onKind={chooseKind}
          onPeriod={(chosen) =>
            navigation.setParams({ kind, date: isWithin(chosen, today) ? undefined : chosen.first })
          }
        />
        <TypeFilter chosen={typeFilter} onChange={setTypeFilter} />
      </View>
    </View>
  );

  return (
    <Screen title={t("tabs.Summaries")}>
      {isLocked ? (
        <>
          {header}
          <LockedPeriod kind={kind} />
        </>
      ) : (
        <PeriodReceipt
          period={period}
          typeFilter={typeFilter}
          header={header}
          onDate={(chosen) => navigation.setParams({ kind, date: chosen })}
        />
      )}
    </Screen>
  );
}
