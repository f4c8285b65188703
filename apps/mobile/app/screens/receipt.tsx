import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { printDate } from "@route-receipt/workout";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { BlankSlate, Waiting } from "@/src/components/blank-slate";
import { EdgeSwipe } from "@/src/components/edge-swipe";
import { Icon } from "@/src/components/icon";
import { IconButton } from "@/src/components/icon-button";
import { Screen } from "@/src/components/screen";
import { ReceiptDesk } from "@/src/features/receipts/components/receipt-desk";
import { WorkoutEditor } from "@/src/features/receipts/components/workout-editor";
import { WorkoutNotes } from "@/src/features/receipts/components/workout-notes";
import { useReceipt } from "@/src/features/receipts/hooks/use-receipt";
import { Printer } from "@/src/features/receipts/printing/printer";
import type { StackRoutes } from "@/src/lib/routes";

type Props = NativeStackScreenProps<StackRoutes, "Receipt">;

export function ReceiptScreen({ route, navigation }: Props) {
  const { t } = useTranslation(["receipts", "common"]);
  const { workoutId, print = false, asShared = false } = route.params;
  const receipt = useReceipt({ kind: "workout", workoutId }, asShared);
  const [isEditing, setEditing] = useState(false);
  const isPrinting = !useReducedMotion() && print;

  if (receipt === undefined) return <Waiting />;
  if (receipt?.subject.kind !== "workout") {
    return (
      <Screen title={t("title")} exit="back">
        <BlankSlate
          picture={<Icon name="receipt-outline" size={40} tone="muted" />}
          title={t("missing.title")}
          message={t("missing.message")}
        />
      </Screen>
    );
  }
  if (isPrinting)
    return (
      <Printer
        drawing={receipt.drawing}
        onDone={() => navigation.setParams({ print: undefined })}
      />
    );

  const { workout } = receipt.subject;
  return (
    <EdgeSwipe onBack={() => navigation.goBack()}>
      <Screen
        title={t(`common:types.${workout.type}`)}
        subtitle={printDate(workout.localDate, t("common:dates.full"))}
        exit="back"
        actions={
          <IconButton
            label={t("edit.title")}
            icon="create-outline"
            onPress={() => setEditing(true)}
          />
        }
      >
        <ReceiptDesk
          receipt={receipt}
          asShared={asShared}
          onAsShared={(on) => navigation.setParams({ asShared: on || undefined })}
        >
          <WorkoutNotes workout={workout} />
        </ReceiptDesk>
        {isEditing && <WorkoutEditor workout={workout} onClose={() => setEditing(false)} />}
      </Screen>
    </EdgeSwipe>
  );
}
