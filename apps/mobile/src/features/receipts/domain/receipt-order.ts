import type {
  PeriodSubject,
  PrinterWidth,
  PrintOptions,
  ReceiptSubject,
} from "@route-receipt/receipt";

import type { Perk } from "@/src/features/pro/domain/tiers";

/** Names a receipt without holding its figures. */
export type ReceiptOrder =
  { kind: "workout"; workoutId: string } | Pick<PeriodSubject, "kind" | "period" | "typeFilter">;

/** Colour with a transparent edge, or black and white for a printer that many dots wide. */
export type ExportFormat = "picture" | PrinterWidth;

export function perksOf(
  { kind }: ReceiptOrder,
  { templateId, materialId }: PrintOptions,
  format: ExportFormat,
): Perk[] {
  const perks: Perk[] = [`template:${templateId}`];
  if (format === "picture") perks.push(`material:${materialId}`);
  if (kind !== "workout") perks.push(`period:${kind}`);
  return perks;
}

export function workoutIdsIn(subject: ReceiptSubject): string[] {
  return subject.kind === "workout" ? [subject.workout.id] : subject.workouts.map(({ id }) => id);
}

export function fileNameOf(subject: ReceiptSubject, format: ExportFormat): string {
  const name =
    subject.kind === "workout"
      ? `${subject.workout.type}-${subject.workout.localDate}`
      : `${subject.kind}-${subject.period.first}`;
  return `receipt-${name}${format === "picture" ? "" : `-${format}`}.png`;
}
