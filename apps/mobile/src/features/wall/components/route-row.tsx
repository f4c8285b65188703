import type { WallRoute } from "@route-receipt/wall";
import { printClock, printDate } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { useTheme } from "@/src/components/theme/theme-scope";

import { RouteShape } from "./route-shape";
import { useWording } from "../hooks/use-wording";

type Props = { route: WallRoute; onOpen: (route: WallRoute) => void };

export function RouteRow({ route, onOpen }: Props) {
  const { workout, outline } = route;
  const { t } = useTranslation();
  const wording = useWording();
  const { typeColours } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={wording.route(workout)}
      onPress={() => onOpen(route)}
      className="flex-row items-center gap-3 py-1.5 active:opacity-60"
    >
      <View className="rounded-[10px] bg-card">
        <RouteShape outline={outline} side={52} colour={typeColours[workout.type]} />
      </View>
      <View className="flex-1">
        <Label size="strong">
          {t(`types.${workout.type}`)} · {wording.distance(workout)} ·{" "}
          {printClock(workout.activeSeconds)}
        </Label>
        <Label size="small" tone="muted">
          {printDate(workout.localDate, t("dates.mediumWithWeekday"))} · {wording.city(workout)}
        </Label>
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Pressable>
  );
}
