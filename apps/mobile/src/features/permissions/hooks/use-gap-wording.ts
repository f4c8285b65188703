import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { type Gap, GAPS } from "../domain/gaps";

const PHONE = Platform.OS === "android" ? "android" : "ios";

/** What a gap costs, and the steps that close it on this platform. A prompt needs no steps. */
export function useGapWording(gap: Gap) {
  const { t } = useTranslation("permissions");
  const store = t(`store.${PHONE}`);
  const { remedy } = GAPS[gap];

  function listSteps(): readonly string[] {
    const asList = { returnObjects: true } as const;
    if (remedy === "openHealth") return t(`steps.health.${PHONE}`, asList);
    if (remedy !== "openSettings") return [];
    if (gap === "notificationsDenied") return t("steps.notifications", asList);
    return t(`steps.location.${Platform.OS === "web" ? "web" : PHONE}`, asList);
  }

  return {
    title: t(`gaps.${gap}.title`, { store }),
    message: t(`gaps.${gap}.message`, { store }),
    action: t(`remedies.${remedy}`, { store }),
    steps: listSteps(),
  };
}
