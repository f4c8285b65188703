import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/src/components/card";
import { Label } from "@/src/components/label";

import type { ImportProgress } from "../data/import-files";

export function ReadingProgress({ share, foundCount }: ImportProgress) {
  const { t } = useTranslation("fileImport");
  const percent = Math.floor(share * 100);
  return (
    <Card className="gap-2.5">
      <Label size="heading">{t("reading")}</Label>
      <View
        role="progressbar"
        aria-label={t("reading")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-border"
      >
        <View className="h-2 bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Label tone="muted">{t("foundSoFar", { count: foundCount })}</Label>
    </Card>
  );
}
