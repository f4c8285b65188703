import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { type LocalDate, printDate } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { RefreshControl, View } from "react-native";

import { IconButton } from "@/src/components/icon-button";
import { Pill } from "@/src/components/pill";
import { Screen, ScreenBody } from "@/src/components/screen";
import { HealthNotices } from "@/src/features/health/components/health-notices";
import { useRefreshHealth } from "@/src/features/health/hooks/use-refresh-health";
import { DamageNotice } from "@/src/features/home/components/damage-notice";
import { DateStrip } from "@/src/features/home/components/date-strip";
import { DayReceipts } from "@/src/features/home/components/day-receipts";
import { PermissionBanner } from "@/src/features/permissions/components/permission-banner";
import { RecordCard } from "@/src/features/recorder/components/record-card";
import { useStreak } from "@/src/features/workouts/hooks/use-workouts";
import type { TabRoutes } from "@/src/lib/routes";
import { useToday } from "@/src/lib/use-today";

type Props = BottomTabScreenProps<TabRoutes, "Home">;

export function HomeScreen({ route, navigation }: Props) {
  const { t } = useTranslation(["home", "common"]);
  const today = useToday();
  const streak = useStreak(today);
  const refresh = useRefreshHealth();
  const selected = route.params?.date ?? today;
  // Today is kept as no date at all, so that it moves on at midnight.
  const onSelect = (date: LocalDate) =>
    navigation.setParams({ date: date === today ? undefined : date });
  const choice = { selected, today, onSelect };

  return (
    <Screen
      title={selected === today ? t("today") : printDate(selected, t("common:dates.weekday"))}
      subtitle={
        selected === today && streak > 1
          ? t("streak", { count: streak })
          : printDate(selected, t("common:dates.medium"))
      }
      actions={
        <>
          {selected !== today && <Pill label={t("today")} onPress={() => onSelect(today)} />}
          <IconButton
            label={t("importFiles")}
            icon="download-outline"
            onPress={() => navigation.getParent()?.navigate("Import")}
          />
        </>
      }
    >
      <View className="border-b border-border">
        <DateStrip {...choice} />
      </View>
      <ScreenBody refreshControl={<RefreshControl {...refresh} />}>
        <PermissionBanner />
        <HealthNotices />
        <DamageNotice />
        <DayReceipts {...choice} />
      </ScreenBody>
      <View className="w-full max-w-column self-center px-4 pb-3 pt-2">
        <RecordCard />
      </View>
    </Screen>
  );
}
