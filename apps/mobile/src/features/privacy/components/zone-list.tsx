import { useNavigation } from "@react-navigation/native";
import { isInsideAny, type Position, type PrivacyZone } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";
import { Row, SwitchRow } from "@/src/components/row";
import { ScreenBody } from "@/src/components/screen";
import { useChangeSettings, useSettings } from "@/src/features/settings/hooks/use-settings";

import { SuggestionRow } from "./suggestion-row";
import { ZoneRow } from "./zone-row";
import type { Surroundings } from "../data/surroundings";

const MOST_SUGGESTIONS = 3;

type Props = {
  zones: readonly PrivacyZone[];
  surroundings: Surroundings;
  onEdit: (zone: PrivacyZone) => void;
  onShow: (place: Position) => void;
  /** Left out while the user's position is unknown. */
  onAddHere?: () => void;
};

export function ZoneList({
  zones,
  surroundings: { places, ends },
  onEdit,
  onShow,
  onAddHere,
}: Props) {
  const { t } = useTranslation("privacy");
  const navigation = useNavigation();
  const { hideZonesOnPhone } = useSettings();
  const changeSettings = useChangeSettings();
  const suggestions = places
    .filter((place) => !isInsideAny(place, zones))
    .slice(0, MOST_SUGGESTIONS);
  const example = ends.findLast(({ start }) => isInsideAny(start, zones)) ?? ends.at(-1);

  return (
    <ScreenBody>
      {zones.map((zone) => (
        <ZoneRow key={zone.id} zone={zone} onEdit={() => onEdit(zone)} />
      ))}
      {zones.length + suggestions.length === 0 && <Label tone="muted">{t("empty")}</Label>}
      {suggestions.length > 0 && (
        <Card className="pb-1.5">
          <Label role="heading" size="small" tone="muted" className="font-semibold">
            {t("suggestions.title")}
          </Label>
          {suggestions.map((place) => (
            <SuggestionRow
              key={`${place.lat} ${place.lon}`}
              place={place}
              onShow={() => onShow(place)}
            />
          ))}
        </Card>
      )}
      <Card className="py-1.5">
        {onAddHere && <Row icon="locate-outline" title={t("addHere")} onPress={onAddHere} />}
        {example && (
          <Row
            icon="eye-outline"
            title={t("asShared")}
            onPress={() =>
              navigation.navigate("Receipt", { workoutId: example.workoutId, asShared: true })
            }
          />
        )}
        <SwitchRow
          icon="phone-portrait-outline"
          title={t("onPhone")}
          detail={t("onPhoneHint")}
          on={hideZonesOnPhone}
          onChange={(on) => changeSettings({ hideZonesOnPhone: on })}
        />
      </Card>
      <Label size="small" tone="muted">
        {t("about")}
      </Label>
    </ScreenBody>
  );
}
