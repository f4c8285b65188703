import type { Period, WorkoutType } from "@route-receipt/workout";
import { type ReactNode, useState } from "react";

import { Waiting } from "@/src/components/blank-slate";
import { ReceiptDesk } from "@/src/features/receipts/components/receipt-desk";
import { useReceipt } from "@/src/features/receipts/hooks/use-receipt";

type Props = { period: Period; typeFilter: WorkoutType[]; header: ReactNode };

export function PeriodReceipt({ period, typeFilter, header }: Props) {
  const [asShared, setAsShared] = useState(false);
  const receipt = useReceipt({ kind: period.kind, period, typeFilter }, asShared);
  if (!receipt)
    return (
      <>
        {header}
        <Waiting />
      </>
    );
  return (
    <ReceiptDesk receipt={receipt} header={header} asShared={asShared} onAsShared={setAsShared} />
  );
}
