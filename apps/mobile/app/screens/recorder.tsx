import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Waiting } from "@/src/components/blank-slate";
import { Screen } from "@/src/components/screen";
import { BeforeStart } from "@/src/features/recorder/components/before-start";
import { UnderWay } from "@/src/features/recorder/components/under-way";
import { endWorkout } from "@/src/features/recorder/end-workout";
import { useLive } from "@/src/features/recorder/hooks/use-live";

export function RecorderScreen() {
  const { t } = useTranslation(["recorder", "common"]);
  const live = useLive();
  const ending = useMutation({ mutationFn: endWorkout });

  if (!live)
    return (
      <Screen title={t("record")} exit="close">
        {ending.isPending ? <Waiting /> : <BeforeStart />}
      </Screen>
    );

  const { type, state } = live.session;
  return (
    <Screen
      title={t(`common:types.${type}`)}
      subtitle={t(state === "paused" ? "paused" : "recording")}
      exit="back"
    >
      <UnderWay live={live} onEnd={() => ending.mutate()} />
    </Screen>
  );
}
