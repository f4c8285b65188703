import { PackError } from "@route-receipt/wall/basemap";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BlankSlate } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { Notice } from "@/src/components/notice";
import { ScreenBody } from "@/src/components/screen";
import { explainFault } from "@/src/lib/faults";

import { PackRow } from "./pack-row";
import { RouteMap } from "./route-map";
import type { StreetPack } from "../data/street-packs";
import { titleOfPack } from "../domain/pack-names";
import { useAddStreetPack } from "../hooks/use-street-packs";

type Props = { packs: readonly StreetPack[] };

/** Close enough for streets to show, however large the pack. */
const PREVIEW_RADIUS_M = 1800;

/** The user's street packs, under a map of the one last picked. */
export function PackShelf({ packs }: Props) {
  const { t } = useTranslation("map");
  const { mutate: add, isPending, error } = useAddStreetPack();
  const [pickedName, setPickedName] = useState<string | null>(null);
  const shown = packs.find(({ name }) => name === pickedName) ?? packs.find(({ facts }) => facts);

  return (
    <>
      {shown?.facts && (
        <View className="h-1/2 border-b border-border">
          <RouteMap
            label={t("preview", { name: titleOfPack(shown.name) })}
            focus={{ ...shown.facts.middle, radiusM: PREVIEW_RADIUS_M }}
          />
        </View>
      )}
      <ScreenBody>
        {packs.length === 0 && (
          <BlankSlate
            picture={<Icon name="map-outline" size={40} tone="muted" />}
            title={t("empty")}
            message={t("about")}
          />
        )}
        {packs.map((pack) => (
          <PackRow
            key={pack.name}
            pack={pack}
            isShown={pack === shown}
            onShow={() => setPickedName(pack.name)}
          />
        ))}
      </ScreenBody>
      <View className="w-full max-w-column gap-3 self-center px-4 pb-4 pt-2">
        {error && (
          <View role="alert">
            <Notice
              icon="alert-circle-outline"
              tone="error"
              title={t("refused")}
              message={
                error instanceof PackError ? t(`faults.${error.fault}`) : explainFault(error)
              }
            />
          </View>
        )}
        <Button
          label={t("add")}
          icon="folder-open-outline"
          busy={isPending}
          onPress={() => add(undefined, { onSuccess: (name) => name && setPickedName(name) })}
        />
      </View>
    </>
  );
}
