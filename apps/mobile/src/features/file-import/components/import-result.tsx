import { printNumber } from "@route-receipt/workout";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";
import { Row } from "@/src/components/row";
import { explainFault } from "@/src/lib/faults";

import { SkippedFiles } from "./skipped-files";
import type { ImportOutcome } from "../data/import-files";

type Props = { outcome: ImportOutcome };

export function ImportResult({ outcome }: Props) {
  const { t } = useTranslation("fileImport");
  const { ending, addedCount, mergedCount, knownCount, skipped } = outcome;
  const counts = [
    ["added", "add-circle-outline", addedCount],
    ["merged", "git-merge-outline", mergedCount],
    ["known", "checkmark-circle-outline", knownCount],
    ["skipped", "alert-circle-outline", skipped.length],
  ] as const;
  const isNothingNew = ending === "finished" && addedCount + mergedCount === 0;

  return (
    <>
      <View role="alert" className="gap-1">
        <Label size="heading">{t(`ending.${isNothingNew ? "nothingNew" : ending}`)}</Label>
        {outcome.ending === "failed" && <Label tone="error">{explainFault(outcome.fault)}</Label>}
        {ending !== "finished" && <Label tone="muted">{t("stoppedHint")}</Label>}
      </View>
      <Card role="list" className="py-1.5">
        {counts
          .filter(([kind, , count]) => count > 0 || kind === "added")
          .map(([kind, icon, count]) => (
            <View key={kind} role="listitem" accessible>
              <Row
                icon={icon}
                title={t(`counts.${kind}.title`)}
                detail={t(`counts.${kind}.detail`)}
                trailing={<Label size="title">{printNumber(count)}</Label>}
              />
            </View>
          ))}
      </Card>
      <SkippedFiles skipped={skipped} />
    </>
  );
}
