import { useTranslation } from "react-i18next";

import { Screen } from "@/src/components/screen";

export function SummariesScreen() {
  const { t } = useTranslation();
  return <Screen title={t("tabs.Summaries")}>{null}</Screen>;
}
