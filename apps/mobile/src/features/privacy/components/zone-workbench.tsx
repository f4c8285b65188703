import {
  type Circle,
  isInsideAny,
  type Position,
  type PrivacyZone,
  ZONE_RADIUS_M,
} from "@route-receipt/workout";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Field } from "@/src/components/field";
import { Pill } from "@/src/components/pill";
import { Screen } from "@/src/components/screen";
import { RouteMap } from "@/src/features/map/components/route-map";

import { RadiusSlider } from "./radius-slider";
import { ZoneList } from "./zone-list";
import type { Surroundings } from "../data/surroundings";
import { draftZone } from "../data/zones";
import { MAX_LABEL_LENGTH } from "../domain/zone";
import { usePosition } from "../hooks/use-position";
import { useZoneDraft } from "../hooks/use-zone-draft";

/** Room for the largest zone, so that the slider never pushes one out of view. */
function viewOf({ lat, lon }: Position): Circle {
  return { lat, lon, radiusM: ZONE_RADIUS_M.max };
}

type Props = { zones: PrivacyZone[]; surroundings: Surroundings };

/** The map, with the list of zones under it or, while one is edited, its controls around it. */
export function ZoneWorkbench({ zones, surroundings }: Props) {
  const { t } = useTranslation("privacy");
  const { zone, ...draft } = useZoneDraft(zones);
  const position = usePosition();
  const [sought, setSought] = useState<Position | undefined>(
    zones[0] ?? surroundings.places[0] ?? surroundings.ends.at(-1)?.start,
  );
  const [middle, setMiddle] = useState<Position>();
  const focus = sought ?? (surroundings.ends.length + zones.length === 0 ? position : undefined);
  const circles = useMemo(
    () =>
      zone ? [...zones.filter(({ id }) => id !== zone.id), { ...zone, selected: true }] : zones,
    [zones, zone],
  );

  function edit(chosen: PrivacyZone) {
    draft.open(chosen);
    setSought(chosen);
  }
  const addAt = (place: Position) => edit(draftZone(place, zones));
  function editZoneAt(place: Position) {
    const tapped = zones.find((candidate) => isInsideAny(place, [candidate]));
    if (tapped) edit(tapped);
  }

  return (
    <Screen
      title={zone ? t(draft.isNew ? "editor.new" : "editor.existing") : t("title")}
      subtitle={t(zone ? "editor.move" : "howTo")}
      exit={zone ? "close" : "back"}
      actions={!zone && middle && <Pill label={t("add")} onPress={() => addAt(middle)} />}
    >
      {zone && (
        // Above the map, where the keyboard cannot cover it.
        <View className="w-full max-w-column self-center px-4 pb-3 pt-2">
          <Field
            label={t("editor.label")}
            value={zone.label}
            onChangeText={(label) => draft.change({ label })}
            error={draft.isValid ? undefined : t("editor.noLabel")}
            maxLength={MAX_LABEL_LENGTH}
            returnKeyType="done"
            selectTextOnFocus
          />
        </View>
      )}
      <View className={`border-border ${zone ? "flex-1 border-y" : "h-2/5 border-b"}`}>
        <RouteMap
          label={t("map")}
          routes={surroundings.routes}
          markers={surroundings.starts}
          circles={circles}
          stillPosition={position}
          focus={focus && viewOf(focus)}
          onPress={zone ? draft.change : editZoneAt}
          onLongPress={zone ? draft.change : addAt}
          onMove={(place) => {
            setMiddle(place);
            // The map has arrived, and can now be sent to the same place again.
            setSought(undefined);
          }}
        />
      </View>
      {zone ? (
        <View className="w-full max-w-column gap-1 self-center px-4 py-3">
          <RadiusSlider radiusM={zone.radiusM} onChange={(radiusM) => draft.change({ radiusM })} />
          <Button
            label={t("editor.save")}
            disabled={!draft.isValid}
            busy={draft.isSaving}
            onPress={draft.save}
          />
        </View>
      ) : (
        <ZoneList
          zones={zones}
          surroundings={surroundings}
          onEdit={edit}
          onShow={setSought}
          onAddHere={position && (() => addAt(position))}
        />
      )}
    </Screen>
  );
}
