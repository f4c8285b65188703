import { groupBy } from "@route-receipt/workout";
import type { Skip } from "@route-receipt/workout-files";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";
import { Notice } from "@/src/components/notice";

const FIRST_SHOWN = 5;
const SHOWN_A_PRESS = 100;

type Props = { skipped: Skip[] };

function ReasonGroup({ skipped }: Props) {
  const { t } = useTranslation("fileImport");
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const moreCount = Math.min(SHOWN_A_PRESS, skipped.length - shownCount);
  return (
    <Notice icon="alert-circle-outline" tone="error" title={t(`skips.${skipped[0].reason}`)}>
      {skipped.slice(0, shownCount).map(({ file, detail }, order) => (
        <Label key={order} size="small" tone="muted" className="pl-[30px]" selectable>
          {detail ? `${file} (${detail})` : file}
        </Label>
      ))}
      {moreCount > 0 && (
        <Button
          look="quiet"
          label={t("showMore", { count: moreCount })}
          onPress={() => setShownCount(shownCount + moreCount)}
        />
      )}
    </Notice>
  );
}

/** Each reason once, with its files under it. */
export function SkippedFiles({ skipped }: Props) {
  return [...groupBy(skipped, ({ reason }) => reason)].map(([reason, alike]) => (
    <ReasonGroup key={reason} skipped={alike} />
  ));
}
