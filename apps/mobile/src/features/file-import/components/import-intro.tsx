import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { Card } from "@/src/components/card";
import type { IconName } from "@/src/components/icon";
import { Label } from "@/src/components/label";
import { Row } from "@/src/components/row";

const SOURCES = [
  ["files", "document-outline"],
  ["bulk", "archive-outline"],
  ["health", "heart-outline"],
  ["backup", "receipt-outline"],
] as const satisfies [string, IconName][];

export function ImportIntro() {
  const { t } = useTranslation("fileImport");
  return (
    <>
      <View className="gap-1">
        <Label size="heading">{t("intro.title")}</Label>
        <Label tone="muted">{t("intro.message")}</Label>
      </View>
      <Card className="py-1.5">
        {SOURCES.map(([source, icon]) => (
          <Row
            key={source}
            icon={icon}
            title={t(`sources.${source}.title`)}
            detail={t(`sources.${source}.detail`)}
          />
        ))}
      </Card>
      {Platform.OS === "web" && (
        <Label size="small" tone="muted">
          {t("intro.dropHint")}
        </Label>
      )}
    </>
  );
}
