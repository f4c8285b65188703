import { usePreventRemove } from "@react-navigation/native";
import type { PrivacyZone } from "@route-receipt/workout";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ask } from "@/src/lib/ask";

import { useSaveZone } from "./use-zones";
import { zoneSchema } from "../domain/zone";

/** The zone being added or edited. Going back closes it first, and asks before losing changes. */
export function useZoneDraft(saved: readonly PrivacyZone[]) {
  const { t } = useTranslation("privacy");
  const { mutate, isPending } = useSaveZone();
  const [zone, setZone] = useState<PrivacyZone | null>(null);
  const close = () => setZone(null);
  const isValid = zoneSchema.safeParse(zone).success;

  async function leave() {
    const answer =
      zone && saved.includes(zone)
        ? "discard"
        : await ask({
            title: t("editor.unsaved"),
            answers: [
              { id: "keep", label: t("editor.keep") },
              { id: "discard", label: t("editor.discard"), destructive: true },
            ],
          });
    if (answer === "discard") close();
  }
  usePreventRemove(zone !== null, leave);

  return {
    zone,
    isNew: !saved.some(({ id }) => id === zone?.id),
    isValid,
    isSaving: isPending,
    open: setZone,
    change: (changes: Partial<PrivacyZone>) => setZone((old) => old && { ...old, ...changes }),
    save: () => zone && mutate(zone, { onSuccess: close }),
  };
}
