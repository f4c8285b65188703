import { printNumber, type PrivacyZone } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/src/components/icon";
import { IconButton } from "@/src/components/icon-button";
import { Label } from "@/src/components/label";

import { useDeleteZone } from "../hooks/use-zones";

const DELETING_SWIPE = 96;

type Props = { zone: PrivacyZone; onEdit: () => void };

export function ZoneRow({ zone, onEdit }: Props) {
  const { t } = useTranslation("privacy");
  const { mutate: remove, failureCount } = useDeleteZone();
  const words = { label: zone.label, metres: printNumber(zone.radiusM) };
  return (
    <Swipeable
      // A row that could not be deleted comes back closed.
      key={failureCount}
      renderRightActions={Bin}
      rightThreshold={DELETING_SWIPE}
      onSwipeableOpen={() => remove(zone)}
    >
      <View className="flex-row items-center rounded-card bg-card pl-3.5 pr-1">
        <Icon name="eye-off-outline" tone="muted" />
        <View className="flex-1 px-3 py-2">
          <Label size="strong" selectable={false}>
            {zone.label}
          </Label>
          <Label size="small" tone="muted" selectable={false}>
            {t("metres", words)}
          </Label>
        </View>
        <IconButton label={t("edit", words)} icon="create-outline" onPress={onEdit} />
        <IconButton label={t("delete", words)} icon="trash-outline" onPress={() => remove(zone)} />
      </View>
    </Swipeable>
  );
}

function Bin() {
  return (
    <View className="flex-1 items-end justify-center rounded-card bg-error pr-5">
      <Icon name="trash" tone="on-accent" />
    </View>
  );
}
