import { useNavigation } from "@react-navigation/native";
import { printFigure } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, TYPE_ICONS } from "@/src/components/icon";
import { IconButton } from "@/src/components/icon-button";
import { Label } from "@/src/components/label";

import type { Live } from "../create-recorder";
import { useFigures, useLive } from "../hooks/use-live";
import { recorder } from "../recorder";

/** The big Record button, which becomes the live card while a workout is under way. */
export function RecordCard() {
  const { t } = useTranslation("recorder");
  const navigation = useNavigation();
  const live = useLive();
  const open = () => navigation.navigate("Recorder");
  if (live) return <LiveCard live={live} onOpen={open} />;

  return (
    <Pressable
      role="button"
      aria-label={t("record")}
      onPress={open}
      className="min-h-14 flex-row items-center justify-center gap-2 rounded-card bg-accent px-4 active:opacity-70"
    >
      <Icon name="radio-button-on" tone="on-accent" size={22} />
      <Label size="heading" tone="on-accent">
        {t("record")}
      </Label>
    </Pressable>
  );
}

function LiveCard({ live, onOpen }: { live: Live; onOpen: () => void }) {
  const { t } = useTranslation(["recorder", "common"]);
  const { time, route } = useFigures(live);
  const { type, state, interrupted } = live.session;
  const isPaused = state === "paused";
  const status = `${t(`common:types.${type}`)} · ${t(interrupted ? "interrupted.state" : isPaused ? "paused" : "recording")}`;
  const figures = route ? `${time} · ${printFigure(route.distance)}` : time;
  const action = isPaused ? "resume" : "pause";

  return (
    <View className="flex-row items-center rounded-card border border-live bg-card pr-2">
      <Pressable
        role="button"
        aria-label={t("open", { summary: `${status}. ${figures}` })}
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
      >
        <View className="size-10 items-center justify-center rounded-full bg-live">
          <Icon name={TYPE_ICONS[type]} tone="on-live" />
        </View>
        <View className="flex-1">
          <Label size="caption" tone="live" confined>
            {status}
          </Label>
          <Label size="heading" confined style={{ fontVariant: ["tabular-nums"] }}>
            {figures}
          </Label>
        </View>
      </Pressable>
      <IconButton
        label={t(action)}
        icon={isPaused ? "play" : "pause"}
        onPress={() => void recorder.press(action)}
      />
    </View>
  );
}
