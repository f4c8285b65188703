import { useTranslation } from "react-i18next";

import { Screen } from "@/src/components/screen";

export function WallScreen() {
  const { t } = useTranslation();
  return <Screen title={t("tabs.Wall")}>{null}</Screen>;
}
