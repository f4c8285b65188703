import { addDays, printDate, UNITS, type Weekday } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { SwitchRow } from "@/src/components/row";
import { Segmented } from "@/src/components/segmented";
import { defaultSettings } from "@/src/features/settings/data/settings";
import { useChangeSettings, useSettings } from "@/src/features/settings/hooks/use-settings";

import { Section, Setting } from "./section";

const COMMON_WEEK_STARTS = [1, 6, 0] as const;
const A_SUNDAY = "2023-01-01";

export function ReceiptsSection() {
  const { t } = useTranslation(["profile", "common"]);
  const { units, weekStart, soundOn } = useSettings();
  const changeSettings = useChangeSettings();
  const weekStarts = new Set<Weekday>([
    ...COMMON_WEEK_STARTS,
    defaultSettings().weekStart,
    weekStart,
  ]);

  return (
    <Section title={t("receipts.title")}>
      <Card className="gap-3 pb-1.5">
        <Setting title={t("receipts.units")}>
          <Segmented
            inCard
            label={t("receipts.units")}
            options={UNITS.map((value) => ({ value, label: t(`receipts.unitNames.${value}`) }))}
            value={units}
            onChange={(chosen) => changeSettings({ units: chosen })}
          />
        </Setting>
        <Setting title={t("receipts.weekStart")}>
          <Segmented
            inCard
            label={t("receipts.weekStart")}
            options={[...weekStarts].map((value) => ({
              value,
              label: printDate(addDays(A_SUNDAY, value), t("common:dates.weekday")),
            }))}
            value={weekStart}
            onChange={(chosen) => changeSettings({ weekStart: chosen })}
          />
        </Setting>
        <SwitchRow
          title={t("receipts.sound")}
          detail={t("receipts.soundHint")}
          on={soundOn}
          onChange={(on) => changeSettings({ soundOn: on })}
        />
      </Card>
    </Section>
  );
}
