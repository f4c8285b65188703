import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Waiting } from "@/src/components/blank-slate";
import { Label } from "@/src/components/label";
import { Notice } from "@/src/components/notice";
import { Screen, ScreenBody } from "@/src/components/screen";
import { Segmented } from "@/src/components/segmented";
import { HowToAdd, PinButton } from "@/src/features/widgets/components/how-to-add";
import { SlipPreview } from "@/src/features/widgets/components/slip-preview";
import { Wallpaper } from "@/src/features/widgets/components/wallpaper";
import { useFeed } from "@/src/features/widgets/hooks/use-feed";
import { type FamilyOf, WIDGETS } from "@/src/features/widgets/slips/families";

/** Android has no lock-screen widgets. */
const STREAK_FAMILIES: FamilyOf<"Streak">[] =
  Platform.OS === "android"
    ? ["systemSmall"]
    : ["systemSmall", "accessoryCircular", "accessoryRectangular"];

export function WidgetsScreen() {
  const { t } = useTranslation("widgets");
  const feed = useFeed();
  const [family, setFamily] = useState<FamilyOf<"ThisWeek">>("systemMedium");

  return (
    <Screen title={t("page.title")} subtitle={t("page.subtitle")} exit="back">
      {feed ? (
        <ScreenBody>
          {Platform.OS === "web" && (
            <Notice icon="phone-portrait-outline" title={t("page.browser")} />
          )}
          <Label role="heading" size="heading">
            {t("names.ThisWeek")}
          </Label>
          <Segmented
            label={t("page.size")}
            options={WIDGETS.ThisWeek.map((value) => ({ value, label: t(`page.sizes.${value}`) }))}
            value={family}
            onChange={setFamily}
          />
          <Wallpaper>
            <SlipPreview feed={feed} name="ThisWeek" family={family} />
          </Wallpaper>
          <Label size="small" tone="muted">
            {t("page.weekNote")}
          </Label>
          <PinButton name="ThisWeek" />

          <Label role="heading" size="heading" className="mt-3">
            {t("names.Streak")}
          </Label>
          <Wallpaper>
            {STREAK_FAMILIES.map((each) => (
              <SlipPreview key={each} feed={feed} name="Streak" family={each} />
            ))}
          </Wallpaper>
          <Label size="small" tone="muted">
            {t("page.streakNote")}
          </Label>
          <PinButton name="Streak" />
          <HowToAdd />
        </ScreenBody>
      ) : (
        <Waiting />
      )}
    </Screen>
  );
}
