import type { PeriodKind } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";

import { BlankSlate } from "@/src/components/blank-slate";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { ensureAccess } from "@/src/features/pro/access";

type Props = { kind: PeriodKind };

/** Shown when a link, or a plan that lapsed, leaves a free user on a Pro period. */
export function LockedPeriod({ kind }: Props) {
  const { t } = useTranslation(["summaries", "common"]);
  return (
    <BlankSlate
      picture={<Icon name="lock-closed-outline" size={40} tone="muted" />}
      title={t("locked.title", { period: t(`common:periods.${kind}`) })}
      message={t("locked.message")}
    >
      <Button label={t("locked.action")} onPress={() => void ensureAccess([`period:${kind}`])} />
    </BlankSlate>
  );
}
