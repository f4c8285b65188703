import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";
import { useTheme } from "@/src/components/theme/theme-scope";
import { ACCENTS } from "@/src/components/theme/tokens";
import { ensureAccess } from "@/src/features/pro/access";
import { useIsLocked } from "@/src/features/pro/hooks/use-entitlement";
import { THEME_COLOURS, type ThemeColour } from "@/src/features/settings/domain/settings";
import { useChangeSettings, useSettings } from "@/src/features/settings/hooks/use-settings";

import { Setting } from "./section";
import { Swatches } from "./swatches";
import { triedColour, useThemeColour } from "../hooks/use-theme-colour";

export function ColourSetting() {
  const { t } = useTranslation("profile");
  const { scheme } = useTheme();
  const { themeColour: kept } = useSettings();
  const changeSettings = useChangeSettings();
  const shown = useThemeColour();
  const isLocked = useIsLocked();
  useFocusEffect(useCallback(() => () => triedColour.set(null), []));

  // A colour that was chosen with Pro stays after the plan has lapsed.
  const needsPro = (colour: ThemeColour) => colour !== kept && isLocked(`colour:${colour}`);
  async function keep(themeColour: ThemeColour) {
    triedColour.set(null);
    if (themeColour !== kept && (await ensureAccess([`colour:${themeColour}`])))
      changeSettings({ themeColour });
  }

  return (
    <Setting title={t("look.colour")}>
      <Swatches
        label={t("look.colour")}
        options={THEME_COLOURS.map((value) => ({
          value,
          label: t(`look.colours.${value}`),
          locked: needsPro(value),
          picture: <View className="flex-1" style={{ backgroundColor: ACCENTS[value][scheme] }} />,
        }))}
        value={shown}
        onChange={(colour) => (needsPro(colour) ? triedColour.set(colour) : keep(colour))}
      />
      {shown !== kept && (
        <>
          <Label size="small" tone="muted">
            {t("look.colourPreview")}
          </Label>
          <Button label={t("look.keepColour")} onPress={() => keep(shown)} />
        </>
      )}
    </Setting>
  );
}
