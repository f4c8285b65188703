import {
  type LocalDate,
  type Period,
  PERIOD_KINDS,
  type PeriodKind,
  printDate,
  shiftPeriod,
} from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Label } from "@/src/components/label";
import { Segmented } from "@/src/components/segmented";
import { Stepper } from "@/src/components/stepper";
import { useIsLocked } from "@/src/features/pro/hooks/use-entitlement";

type Props = {
  period: Period;
  today: LocalDate;
  onKind: (kind: PeriodKind) => void;
  onPeriod: (period: Period) => void;
};

export function PeriodPicker({ period, today, onKind, onPeriod }: Props) {
  const { t } = useTranslation(["summaries", "common"]);
  const isLocked = useIsLocked();
  const { kind, first, last } = period;
  const name =
    kind === "week"
      ? t("span", {
          first: printDate(first, t("common:dates.short")),
          last: printDate(last, t("common:dates.medium")),
        })
      : printDate(first, t(`common:dates.${kind === "day" ? "full" : kind}`));

  return (
    <View className="px-4 pt-3">
      <Segmented
        label={t("period")}
        options={PERIOD_KINDS.map((value) => ({
          value,
          label: t(`common:periods.${value}`),
          locked: isLocked(`period:${value}`),
        }))}
        value={kind}
        onChange={onKind}
      />
      <Stepper
        kind={kind}
        isAtLatest={last >= today}
        onStep={(steps) => onPeriod(shiftPeriod(period, steps))}
      >
        <Label size="strong" confined aria-live="polite" className="text-center">
          {name}
        </Label>
      </Stepper>
    </View>
  );
}
