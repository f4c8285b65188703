import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/src/components/button";
import { Label } from "@/src/components/label";
import { useIsLocked } from "@/src/features/pro/hooks/use-entitlement";
import { ICON_IDS, type IconId } from "@/src/features/settings/domain/settings";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

import { Setting } from "./section";
import { Swatches } from "./swatches";
import { useChangeIcon } from "../hooks/use-app-icon";
import { ICON_PREVIEWS } from "../icons/previews";

/** Picking only previews, since a phone makes a fuss over every real change. */
export function IconSetting() {
  const { t } = useTranslation("profile");
  const { iconId } = useSettings();
  const [picked, setPicked] = useState<IconId>(iconId);
  const { mutate: changeIcon, isPending } = useChangeIcon();
  const isLocked = useIsLocked();
  const needsPro = (id: IconId) => id !== iconId && isLocked(`icon:${id}`);

  return (
    <Setting title={t("look.icon")}>
      <Swatches
        label={t("look.icon")}
        options={ICON_IDS.map((value) => ({
          value,
          label: t(`look.icons.${value}`),
          locked: needsPro(value),
          picture: <Image source={ICON_PREVIEWS[value]} style={{ flex: 1 }} />,
        }))}
        value={picked}
        onChange={setPicked}
      />
      {picked !== iconId && (
        <>
          {(Platform.OS === "android" || Platform.OS === "web") && (
            <Label size="small" tone="muted">
              {t(`look.iconNotes.${Platform.OS}`)}
            </Label>
          )}
          <Button
            label={t(needsPro(picked) ? "look.useIconWithPro" : "look.useIcon")}
            busy={isPending}
            onPress={() => changeIcon(picked)}
          />
        </>
      )}
    </Setting>
  );
}
