import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";
import { Notice } from "@/src/components/notice";
import { ProgressBar } from "@/src/components/progress-bar";
import { explainFault } from "@/src/lib/faults";
import { useSignal } from "@/src/lib/use-signal";

import { syncHealth, syncState } from "../sync";

type ProgressProps = { label: string; percent?: number };

function Progress({ label, percent }: ProgressProps) {
  return (
    <Card className="gap-2">
      <Label aria-hidden size="small" style={{ fontVariant: ["tabular-nums"] }}>
        {label}
      </Label>
      <ProgressBar label={label} percent={percent} />
    </Card>
  );
}

/** How far the import is, or why it stopped. */
export function ImportNotice() {
  const { t } = useTranslation(["health", "common"]);
  const state = useSignal(syncState);
  const retry = (
    <Button look="secondary" label={t("common:retry")} onPress={() => void syncHealth("user")} />
  );

  switch (state.step) {
    case "workouts":
      return <Progress label={t("import.workouts", { count: state.count })} />;
    case "routes":
      return (
        <Progress
          label={t("import.routes", { count: state.count, total: state.total })}
          percent={Math.round((100 * state.count) / state.total)}
        />
      );
    case "waiting":
      return (
        <Notice
          icon="hourglass-outline"
          title={t("import.waiting")}
          message={t(`import.${state.reason}`)}
        />
      );
    case "incomplete":
      return (
        <Notice
          icon="alert-circle-outline"
          title={t("import.incomplete", { count: state.unreadRouteCount })}
          message={t("import.incompleteDetail")}
        >
          {retry}
        </Notice>
      );
    case "failed":
      return (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          title={t("import.failed")}
          message={explainFault(state.error)}
        >
          {retry}
        </Notice>
      );
    default:
      return null;
  }
}
