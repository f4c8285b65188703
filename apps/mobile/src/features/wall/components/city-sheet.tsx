import {
  type CityTally,
  foldName,
  tallyCities,
  totalsOfRoutes,
  type WallRoute,
} from "@route-receipt/wall";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Field } from "@/src/components/field";
import { Icon } from "@/src/components/icon";
import { IconButton } from "@/src/components/icon-button";
import { Label } from "@/src/components/label";
import { Sheet } from "@/src/components/sheet";
import type { City } from "@/src/features/cities/domain/city";
import { useCities } from "@/src/features/cities/hooks/use-cities";

import { CityEditor } from "./city-editor";
import { useWording } from "../hooks/use-wording";

type Props = {
  routes: readonly WallRoute[];
  /** Undefined for all cities, and null for the unknown one. */
  chosenId: string | null | undefined;
  onChoose: (cityId: string | null | undefined) => void;
  onClose: () => void;
};

export function CitySheet({ routes, chosenId, onChoose, onClose }: Props) {
  const { t } = useTranslation("wall");
  const wording = useWording();
  const cities = useCities();
  const [query, setQuery] = useState("");
  const [edited, setEdited] = useState<City>();
  const tallies = useMemo(() => tallyCities(routes), [routes]);

  const cityOf = ({ cityId }: CityTally) => cities.find(({ id }) => id === cityId);
  if (edited) {
    const others = tallies
      .flatMap((tally) => cityOf(tally) ?? [])
      .filter(({ id }) => id !== edited.id);
    return <CityEditor city={edited} others={others} onClose={() => setEdited(undefined)} />;
  }

  const sought = foldName(query);
  const found = tallies.filter((tally) =>
    foldName(`${wording.city(tally)} ${cityOf(tally)?.region ?? ""}`).includes(sought),
  );
  return (
    <Sheet title={t("cities.title")} onClose={onClose}>
      <Field
        inSheet
        label={t("cities.search")}
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        autoCorrect={false}
      />
      {/* A steady height, so that the field stays put while the list under it narrows. */}
      <View className="mt-2" style={{ minHeight: ROW_HEIGHT * Math.min(7, tallies.length + 1) }}>
        {!sought && (
          <CityRow
            name={t("cities.all")}
            detail={wording.totals(totalsOfRoutes(routes))}
            isChosen={chosenId === undefined}
            onChoose={() => onChoose(undefined)}
          />
        )}
        {found.map((tally) => {
          const city = cityOf(tally);
          return (
            <CityRow
              key={tally.cityId ?? ""}
              name={wording.city(tally)}
              detail={[wording.totals(tally), city?.region].filter(Boolean).join(" · ")}
              isChosen={chosenId === tally.cityId}
              onChoose={() => onChoose(tally.cityId)}
              onEdit={city && (() => setEdited(city))}
            />
          );
        })}
        {found.length === 0 && sought !== "" && (
          <Label tone="muted" className="py-4">
            {t("cities.none", { query: query.trim() })}
          </Label>
        )}
      </View>
    </Sheet>
  );
}

const ROW_HEIGHT = 56;

type RowProps = {
  name: string;
  detail: string;
  isChosen: boolean;
  onChoose: () => void;
  onEdit?: () => void;
};

function CityRow({ name, detail, isChosen, onChoose, onEdit }: RowProps) {
  const { t } = useTranslation("wall");
  return (
    <View className="-mr-2 flex-row items-center" style={{ minHeight: ROW_HEIGHT }}>
      <Pressable
        role="radio"
        aria-checked={isChosen}
        aria-label={`${name}, ${detail}`}
        onPress={onChoose}
        className="flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <Icon
          name={isChosen ? "checkmark-circle" : "ellipse-outline"}
          size={22}
          tone={isChosen ? "accent" : "muted"}
        />
        <View className="flex-1">
          <Label size="strong">{name}</Label>
          <Label size="small" tone="muted">
            {detail}
          </Label>
        </View>
      </Pressable>
      {onEdit && (
        <IconButton label={t("cities.edit", { name })} icon="create-outline" onPress={onEdit} />
      )}
    </View>
  );
}
