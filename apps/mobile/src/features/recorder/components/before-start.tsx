import { isRouteType, printClock, WORKOUT_TYPES, type WorkoutType } from "@route-receipt/workout";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { store } from "@/db";
import { Button } from "@/src/components/button";
import { Icon, TYPE_ICONS } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { ScreenBody } from "@/src/components/screen";
import { LocationNotice } from "@/src/features/permissions/components/location-notice";
import { useLocationAccess } from "@/src/features/permissions/hooks/use-access";

import { readLastType } from "../data/recordings";
import { usePreviewFix } from "../hooks/use-preview-fix";
import { recorder } from "../recorder";
import { ActionBar } from "./action-bar";
import { Reading } from "./reading";
import { SignalMap } from "./signal-map";

const GROUPS = [
  { name: "withRoute", types: WORKOUT_TYPES.filter(isRouteType) },
  { name: "withoutRoute", types: WORKOUT_TYPES.filter((type) => !isRouteType(type)) },
] as const;

export function BeforeStart() {
  const { t } = useTranslation("recorder");
  const access = useLocationAccess();
  const canLocate = access?.grant === "granted" && access.precise;
  const isOffered = (type: WorkoutType) => canLocate || !isRouteType(type);
  const { data: lastType } = useQuery({
    queryKey: ["workouts", "last-recorded-type"],
    queryFn: () => readLastType(store),
  });
  const [picked, pick] = useState<WorkoutType>();
  const type = [picked, lastType, ...WORKOUT_TYPES].find((one) => one && isOffered(one));
  const needsGps = !!type && isRouteType(type);
  const preview = usePreviewFix(needsGps);
  const start = useMutation({ mutationFn: recorder.start });
  if (!access || lastType === undefined || !type) return null;

  return (
    <>
      <ScreenBody>
        <LocationNotice />
        {needsGps ? (
          <SignalMap {...preview} />
        ) : (
          <View className="flex-1 justify-center">
            <Reading span="whole" isIdle name={t("time")} value={printClock(0)} />
          </View>
        )}
        {GROUPS.map(({ name, types }) => (
          <View key={name} role="radiogroup" aria-label={t(name)} className="gap-1.5">
            <Label size="caption" tone="muted">
              {t(name)}
            </Label>
            <View className="flex-row gap-2">
              {types.map((one) => (
                <TypeChoice
                  key={one}
                  type={one}
                  chosen={one === type}
                  disabled={!isOffered(one)}
                  onPress={() => pick(one)}
                />
              ))}
            </View>
          </View>
        ))}
      </ScreenBody>
      <ActionBar>
        <Button
          label={t("start")}
          icon="play"
          look="live"
          busy={start.isPending}
          onPress={() => start.mutate(type)}
          className="min-h-16 flex-1"
        />
      </ActionBar>
    </>
  );
}

type ChoiceProps = { type: WorkoutType; chosen: boolean; disabled: boolean; onPress: () => void };

function TypeChoice({ type, chosen, disabled, onPress }: ChoiceProps) {
  const { t } = useTranslation();
  const tone = chosen ? "on-accent" : "text";
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      aria-label={t(`types.${type}`)}
      disabled={disabled}
      onPress={onPress}
      className={`flex-1 items-center gap-0.5 rounded-card py-2.5 active:opacity-70 ${chosen ? "bg-accent" : "bg-card"} ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      <Icon name={TYPE_ICONS[type]} tone={tone} size={22} />
      <Label
        size="small"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="font-semibold"
      >
        {t(`types.${type}`)}
      </Label>
    </Pressable>
  );
}
