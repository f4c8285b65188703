import type { Drawing, GroupMark, PathMark, Size } from "@route-receipt/wall";
import {
  ClipOp,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPicture,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";

import { i18n } from "@/src/i18n";
import { sleep } from "@/src/lib/sleep";

/** How long painting may hold the JavaScript thread before touches and React get a turn. */
const SLICE_MS = 16;

type Job = Size & {
  pixelRatio: number;
  background?: string;
  signal?: AbortSignal;
  /** Called between slices, with a way to copy what there is so far. */
  onSlice?: (copy: () => SkImage) => void;
};

/** Paints off screen, a slice at a time. Rejects if it is aborted. */
export async function paintImage(drawing: Drawing, job: Job): Promise<SkImage> {
  const { width, height, pixelRatio, background, signal, onSlice } = job;
  // A surface in plain memory: its images may be shown from any thread.
  const surface = Skia.Surface.Make(
    Math.round(width * pixelRatio),
    Math.round(height * pixelRatio),
  );
  if (!surface) throw new Error(i18n.t("faults.pictureTooLarge"));
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(background ?? "transparent"));
  canvas.scale(pixelRatio, pixelRatio);

  const steps = paintSteps(canvas, drawing);
  try {
    for (let sliceEndMs = performance.now() + SLICE_MS; !steps.next().done;) {
      if (performance.now() < sliceEndMs) continue;
      onSlice?.(() => surface.makeImageSnapshot());
      await sleep();
      if (signal?.aborted) throw new Error("The painting was called off.");
      sliceEndMs = performance.now() + SLICE_MS;
    }
    return surface.makeImageSnapshot();
  } finally {
    steps.return();
    surface.dispose();
  }
}

/** For a few marks that must show at once, and stay sharp when magnified. */
export function recordPicture(drawing: Drawing, { width, height }: Size): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(Skia.XYWHRect(0, 0, width, height));
  Array.from(paintSteps(canvas, drawing));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function* paintSteps(canvas: SkCanvas, drawing: Drawing): Generator<void, void> {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  try {
    yield* paintGroup(canvas, paint, { marks: drawing });
  } finally {
    paint.dispose();
  }
}

function* paintGroup(canvas: SkCanvas, paint: SkPaint, group: GroupMark): Generator<void, void> {
  const { marks, clip, x = 0, y = 0, degrees, scale } = group;
  const isPlaced = Boolean(clip || x || y || degrees || scale);
  if (isPlaced) {
    canvas.save();
    if (clip) canvas.clipRect(clip, ClipOp.Intersect, false);
    canvas.translate(x, y);
    if (degrees) canvas.rotate(degrees, 0, 0);
    if (scale) canvas.scale(scale, scale);
  }
  for (const mark of marks) {
    if ("marks" in mark) yield* paintGroup(canvas, paint, mark);
    else paintPath(canvas, paint, mark);
    yield;
  }
  if (isPlaced) canvas.restore();
}

function paintPath(canvas: SkCanvas, paint: SkPaint, mark: PathMark): void {
  const { d, fill, stroke, strokeWidth = 1, dash, opacity = 1 } = mark;
  const path = d && Skia.Path.MakeFromSVGString(d);
  if (!path) return;
  const drawIn = (colour: string, style: PaintStyle): void => {
    paint.setColor(Skia.Color(colour));
    paint.setAlphaf(opacity);
    paint.setStyle(style);
    canvas.drawPath(path, paint);
  };

  if (fill) drawIn(fill, PaintStyle.Fill);
  if (stroke) {
    const dashes = dash && Skia.PathEffect.MakeDash([...dash]);
    if (dashes) paint.setPathEffect(dashes);
    paint.setStrokeWidth(strokeWidth);
    drawIn(stroke, PaintStyle.Stroke);
    if (dashes) paint.setPathEffect(null);
    dashes?.dispose();
  }
  path.dispose();
}
