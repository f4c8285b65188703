import { useIsFocused } from "@react-navigation/native";
import { totalsOfRoutes, WALL_VIEWS, type WallFilter, type WallRoute } from "@route-receipt/wall";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BlankSlate } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { IconButton } from "@/src/components/icon-button";
import { Screen } from "@/src/components/screen";
import { Segmented } from "@/src/components/segmented";

import { FilterBar } from "./filter-bar";
import { PosterSheet } from "./poster-sheet";
import { WallBody } from "./wall-body";
import { DEFAULT_ARRANGEMENT } from "../domain/grid-rows";
import { useWallChoices } from "../hooks/use-wall-choices";
import { useWording } from "../hooks/use-wording";

type Props = { all: readonly WallRoute[] };

export function RouteWall({ all }: Props) {
  const { t } = useTranslation(["wall", "common"]);
  const wording = useWording();
  // A sheet is drawn over every screen, the paywall included.
  const isFocused = useIsFocused();
  const { routes, filter, changeFilter, view, isViewLocked, chooseView } = useWallChoices(all);
  const [arrangement, setArrangement] = useState(DEFAULT_ARRANGEMENT);
  const [isSharing, setIsSharing] = useState(false);
  /** The routes shown as a list: all of them, or those that pass one spot. */
  const [list, setList] = useState<"all" | ReadonlySet<string> | null>(null);
  const listed = useMemo(
    () => list && (list === "all" ? routes : routes.filter(({ workout }) => list.has(workout.id))),
    [list, routes],
  );

  const onFilter = (change: WallFilter) => {
    changeFilter(change);
    setList(list === "all" ? list : null);
  };
  const isEmpty = routes.length === 0;
  const actions = (
    <>
      <IconButton
        label={t(list ? "showPicture" : "showList")}
        icon={list ? "image-outline" : "list-outline"}
        onPress={() => setList(list ? null : "all")}
        disabled={isEmpty}
      />
      <IconButton
        label={t("poster.open")}
        icon="share-outline"
        onPress={() => setIsSharing(true)}
        disabled={isEmpty}
      />
    </>
  );

  return (
    <Screen
      title={t("common:tabs.Wall")}
      subtitle={wording.totals(totalsOfRoutes(listed ?? routes))}
      actions={actions}
    >
      <View className="w-full max-w-column self-center px-4 pb-2.5 pt-1">
        <FilterBar all={all} filter={filter} onChange={onFilter} />
        <Segmented
          label={t("view")}
          options={WALL_VIEWS.map((value) => ({
            value,
            label: t(`views.${value}`),
            locked: isViewLocked(value),
          }))}
          value={view}
          onChange={(chosen) => {
            setList(null);
            void chooseView(chosen);
          }}
        />
      </View>
      {isEmpty ? (
        <BlankSlate
          picture={<Icon name="funnel-outline" size={40} tone="muted" />}
          title={t("noMatch.title")}
        >
          <Button
            look="secondary"
            label={t("noMatch.clear")}
            onPress={() => onFilter({ types: [], year: undefined })}
          />
        </BlankSlate>
      ) : (
        <WallBody
          routes={routes}
          view={view}
          arrangement={arrangement}
          listed={listed}
          onArrange={setArrangement}
          onList={(near) => setList(new Set(near.map(({ workout }) => workout.id)))}
          onChooseCity={(cityId) => onFilter({ cityId })}
        />
      )}
      {isSharing && isFocused && (
        <PosterSheet
          routes={routes}
          view={view}
          grid={arrangement}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Screen>
  );
}
