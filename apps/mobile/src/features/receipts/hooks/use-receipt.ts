import {
  type Drawing,
  type PrintOptions,
  printReceipt,
  type ReceiptSubject,
  type ReceiptWording,
} from "@route-receipt/receipt";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { store } from "@/db";
import { useScreenVeil, useSharingVeil } from "@/src/features/privacy/hooks/use-veil";
import { useIsPro } from "@/src/features/pro/hooks/use-entitlement";
import { useSettings } from "@/src/features/settings/hooks/use-settings";

import { readSubject } from "../data/read-subject";
import type { ReceiptOrder } from "../domain/receipt-order";

export type Receipt = {
  order: ReceiptOrder;
  subject: ReceiptSubject;
  options: PrintOptions;
  drawing: Drawing;
};

export function useReceiptWording(): ReceiptWording {
  const { i18n } = useTranslation();
  return useMemo(() => i18n.getResourceBundle(i18n.language, "paper"), [i18n]);
}

/** Undefined while it loads, and null if its workout is gone. `asShared` shows what an export would hold. */
export function useReceipt(order: ReceiptOrder, asShared = false): Receipt | null | undefined {
  const { units, weekStart, templateId, materialId, showSplits } = useSettings();
  const wording = useReceiptWording();
  const sharingVeil = useSharingVeil();
  const screenVeil = useScreenVeil();
  const veil = asShared ? sharingVeil : screenVeil;
  const freeMark = !useIsPro() && asShared;

  const { data } = useQuery({
    queryKey: ["workouts", "receipt", order, veil, units],
    queryFn: async () => ({ order, units, subject: await readSubject(store, order, veil, units) }),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  return useMemo(() => {
    if (!data?.subject) return data && null;
    const options = {
      templateId,
      materialId,
      units: data.units,
      weekStart,
      showSplits,
      freeMark,
      wording,
    };
    return {
      order: data.order,
      subject: data.subject,
      options,
      drawing: printReceipt(data.subject, options),
    };
  }, [data, templateId, materialId, weekStart, showSplits, freeMark, wording]);
}
