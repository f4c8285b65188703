import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";
import { ProgressBar } from "@/src/components/progress-bar";

import type { ImportProgress } from "../data/import-files";

export function ReadingProgress({ share, foundCount }: ImportProgress) {
  const { t } = useTranslation("fileImport");
  return (
    <Card className="gap-2.5">
      <Label size="heading">{t("reading")}</Label>
      <ProgressBar label={t("reading")} percent={Math.floor(share * 100)} />
      <Label tone="muted">{t("foundSoFar", { count: foundCount })}</Label>
    </Card>
  );
}
