import { wallClock } from "@route-receipt/workout";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Notice } from "@/src/components/notice";
import { ScreenBody } from "@/src/components/screen";
import { LocationNotice } from "@/src/features/permissions/components/location-notice";
import { explainFault } from "@/src/lib/faults";

import type { Live } from "../create-recorder";
import { receptionOf } from "../domain/fix";
import { useFigures } from "../hooks/use-live";
import { recorder } from "../recorder";
import { ActionBar } from "./action-bar";
import { HoldToEnd } from "./hold-to-end";
import { Reading } from "./reading";
import { SignalMap } from "./signal-map";

type Props = { live: Live; onEnd: () => void };

export function UnderWay({ live, onEnd }: Props) {
  const { t } = useTranslation(["recorder", "common"]);
  const { nowMs, time, route } = useFigures(live);
  const { session, latestFix, storageFault } = live;
  const routes = useMemo(
    () => live.outlines().map((outline) => ({ outline, type: live.session.type })),
    [live],
  );
  const isPaused = session.state === "paused";
  const action = isPaused ? "resume" : "pause";
  const stoppedAt = wallClock(session.stoppedMs ?? nowMs, session.utcOffsetMinutes);

  return (
    <>
      <ScreenBody>
        {session.interrupted && (
          <Notice
            icon="shield-checkmark-outline"
            title={t("interrupted.title")}
            message={t("interrupted.message", { time: stoppedAt.format(t("common:dates.time")) })}
          />
        )}
        {storageFault !== null && (
          <Notice
            icon="warning-outline"
            tone="error"
            title={t("notStored.title")}
            message={t("notStored.message", { reason: explainFault(storageFault) })}
          />
        )}
        {route ? (
          <>
            <LocationNotice />
            <SignalMap routes={routes} fix={latestFix} reception={receptionOf(latestFix, nowMs)} />
            <Reading span="whole" isIdle={isPaused} name={t("distance")} {...route.distance} />
            <View className="flex-row items-end gap-3">
              <Reading span="half" isIdle={isPaused} name={t("time")} value={time} />
              <Reading span="half" isIdle={isPaused} name={t(route.tempo.kind)} {...route.tempo} />
            </View>
          </>
        ) : (
          <View className="flex-1 justify-center">
            <Reading span="whole" isIdle={isPaused} name={t("time")} value={time} />
          </View>
        )}
      </ScreenBody>
      <ActionBar>
        <Button
          label={t(action)}
          icon={isPaused ? "play" : "pause"}
          look={isPaused ? "live" : "primary"}
          onPress={() => void recorder.press(action)}
          className="flex-1"
        />
        {session.interrupted ? (
          <Button
            label={t("interrupted.finish")}
            look="secondary"
            onPress={onEnd}
            className="min-h-16 flex-1"
          />
        ) : (
          <HoldToEnd onEnd={onEnd} />
        )}
      </ActionBar>
    </>
  );
}
