import { useTranslation } from "react-i18next";

import { TextSheet } from "@/src/components/text-sheet";

type Props = { onClose: () => void };

export function PolicySheet({ onClose }: Props) {
  const { t } = useTranslation("privacy");
  const paragraphs = t("policy.paragraphs", { returnObjects: true });
  return <TextSheet title={t("policy.title")} paragraphs={paragraphs} onClose={onClose} />;
}
