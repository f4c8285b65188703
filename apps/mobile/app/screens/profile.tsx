import { useTranslation } from "react-i18next";

import { Screen } from "@/src/components/screen";

export function ProfileScreen() {
  const { t } = useTranslation();
  return <Screen title={t("tabs.Profile")}>{null}</Screen>;
}
