import { useTranslation } from "react-i18next";

import { Card } from "@/src/components/card";
import { Segmented } from "@/src/components/segmented";
import { APPEARANCES } from "@/src/features/settings/domain/settings";
import { useChangeSettings, useSettings } from "@/src/features/settings/hooks/use-settings";

import { ColourSetting } from "./colour-setting";
import { IconSetting } from "./icon-setting";
import { Section } from "./section";

export function LookSection() {
  const { t } = useTranslation("profile");
  const { appearance } = useSettings();
  const changeSettings = useChangeSettings();
  return (
    <Section title={t("look.title")}>
      <Segmented
        label={t("look.mode")}
        options={APPEARANCES.map((value) => ({ value, label: t(`look.modes.${value}`) }))}
        value={appearance}
        onChange={(chosen) => changeSettings({ appearance: chosen })}
      />
      <Card className="gap-4">
        <ColourSetting />
        <IconSetting />
      </Card>
    </Section>
  );
}
