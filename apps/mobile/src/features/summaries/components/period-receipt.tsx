import type { LocalDate, Period, WorkoutType } from "@route-receipt/workout";
import { type ReactNode, useState } from "react";

import { Waiting } from "@/src/components/blank-slate";
import { ReceiptDesk } from "@/src/features/receipts/components/receipt-desk";
import { workoutIdsIn } from "@/src/features/receipts/domain/receipt-order";
import { useReceipt } from "@/src/features/receipts/hooks/use-receipt";
import { LastWorkoutButton } from "@/src/features/workouts/components/last-workout-button";

type Props = {
  period: Period;
  typeFilter: WorkoutType[];
  header: ReactNode;
  onDate: (date: LocalDate) => void;
};

export function PeriodReceipt({ period, typeFilter, header, onDate }: Props) {
  const [asShared, setAsShared] = useState(false);
  const receipt = useReceipt({ kind: period.kind, period, typeFilter }, asShared);
  if (!receipt)
    return (
      <>
        {header}
        <Waiting />
      </>
    );
  const isEmpty = typeFilter.length === 0 && workoutIdsIn(receipt.subject).length === 0;
  return (
    <ReceiptDesk receipt={receipt} header={header} asShared={asShared} onAsShared={setAsShared}>
      {isEmpty && <LastWorkoutButton before={period.first} onGo={onDate} />}
    </ReceiptDesk>
  );
}
