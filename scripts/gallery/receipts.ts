import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  type Drawing,
  exportScale,
  MATERIAL_IDS,
  type MaterialId,
  PRINTER_WIDTHS,
  printForPrinter,
  type PrintOptions,
  printReceipt,
  type ReceiptSubject,
  scopedNodes,
  TEMPLATE_IDS,
  type TemplateId,
  toSvg,
} from "@route-receipt/receipt";
import { PERIOD_KINDS, type WorkoutType } from "@route-receipt/workout";

import { sampleSubjects } from "./receipt-subjects";
import { pngOf } from "../png";

const GAP = 48;
const DESK = "#8B8D98";
const OPTIONS = {
  units: "km",
  weekStart: 1,
  showSplits: true,
  freeMark: false,
} satisfies Partial<PrintOptions>;

/** The type and distance of workout that shows each template at its best. */
const SITTERS: Record<TemplateId, [WorkoutType, number]> = {
  standard: ["run", 7000],
  stub: ["walk", 3000],
  grocery: ["run", 6000],
  race: ["run", 10_500],
  transit: ["run", 12_000],
  permit: ["hike", 11_000],
  cafe: ["walk", 4500],
  poster: ["ride", 30_000],
};

const print = (
  subject: ReceiptSubject,
  templateId: TemplateId,
  materialId: MaterialId = "plain",
): Drawing => printReceipt(subject, { ...OPTIONS, templateId, materialId });

/** Receipts side by side on a desk. */
function sheetOf(drawings: Drawing[]): string {
  const pitch = drawings[0].width + GAP;
  const width = drawings.length * pitch + GAP;
  const height = Math.max(...drawings.map((it) => it.height)) + 2 * GAP;
  const placed = drawings.map((drawing, index) => {
    const svg = toSvg({ ...drawing, nodes: scopedNodes(drawing.nodes, `${index}`) });
    return `<g transform="translate(${GAP + index * pitch} ${GAP})">${svg}</g>`;
  });
  const desk = `<rect width="${width}" height="${height}" fill="${DESK}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${desk}${placed.join("")}</svg>`;
}

export async function draw(folder: string): Promise<void> {
  const { workouts, ofWorkout, ofPeriod } = sampleSubjects();
  const sitterOf = (templateId: TemplateId): ReceiptSubject => {
    const [type, distanceM] = SITTERS[templateId];
    const miss = (workout: { distanceM: number | null }): number =>
      Math.abs((workout.distanceM ?? 0) - distanceM);
    const candidates = workouts.filter((it) => it.type === type && it.hasRoute);
    return ofWorkout(candidates.sort((a, b) => miss(a) - miss(b))[0]);
  };
  const save = (name: string, svg: string, scale = 1): Promise<void> =>
    writeFile(join(folder, `${name}.png`), pngOf(svg, scale));
  const saveExport = (name: string, drawing: Drawing): Promise<void> =>
    save(name, toSvg(drawing), exportScale(drawing));
  const saveInEveryTemplate = (
    name: string,
    subjectOf: (templateId: TemplateId) => ReceiptSubject,
  ): Promise<void> =>
    save(`sheet-${name}`, sheetOf(TEMPLATE_IDS.map((id) => print(subjectOf(id), id))));

  for (const templateId of TEMPLATE_IDS) {
    const subject = sitterOf(templateId);
    await Promise.all(
      MATERIAL_IDS.map((id) => saveExport(`${templateId}-${id}`, print(subject, templateId, id))),
    );
  }
  const routeless = ofWorkout(workouts.filter(({ type }) => type === "strength")[0]);
  const busyDate = workouts.filter(
    (it, index) => it.localDate === workouts[index + 1]?.localDate,
  )[0].localDate;
  const showpieces = [
    ["poster", "glow"],
    ["standard", "crumpled"],
    ["transit", "stencil"],
    ["cafe", "faded"],
    ["race", "greenbar"],
  ] as const;
  await Promise.all([
    saveInEveryTemplate("templates", sitterOf),
    saveInEveryTemplate("no-route", () => routeless),
    save(
      "sheet-materials",
      sheetOf(MATERIAL_IDS.map((id) => print(sitterOf("standard"), "standard", id))),
    ),
    save(
      "sheet-best",
      sheetOf(
        showpieces.map(([template, material]) => print(sitterOf(template), template, material)),
      ),
    ),
    ...PERIOD_KINDS.flatMap((kind) => {
      const subject = ofPeriod(kind, kind === "day" ? busyDate : "2026-12-22");
      return [
        saveExport(kind, print(subject, "standard")),
        saveInEveryTemplate(kind, () => subject),
      ];
    }),
    ...PRINTER_WIDTHS.map((dots) =>
      save(
        `printer-${dots}`,
        toSvg(printForPrinter(sitterOf("standard"), { ...OPTIONS, templateId: "standard" }, dots)),
      ),
    ),
  ]);
}
