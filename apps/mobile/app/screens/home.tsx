import { useTranslation } from "react-i18next";

import { Screen } from "@/src/components/screen";

export function HomeScreen() {
  const { t } = useTranslation();
  return <Screen title={t("tabs.Home")}>{null}</Screen>;
}
