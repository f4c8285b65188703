import { useTranslation } from "react-i18next";

import { Label } from "@/src/components/label";

import type { proStrings } from "../strings";

type Props = { end: keyof typeof proStrings.ends | "cancelled" | undefined };

/** Cancelling was the user's own choice, and needs no reply. */
export function StoreReply({ end }: Props) {
  const { t } = useTranslation("pro");
  if (!end || end === "cancelled") return null;
  return (
    <Label role="alert" size="small" tone={end === "failed" ? "error" : "text"}>
      {t(`ends.${end}`)}
    </Label>
  );
}
