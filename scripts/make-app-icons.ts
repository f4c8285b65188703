// Draws apps/mobile/assets/icons. Run it with: npx tsx scripts/make-app-icons.ts
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { PNG } from "pngjs";

import { INK_COLOUR, PAPER_COLOUR } from "@route-receipt/receipt";

import { pngOf } from "./png";
import type { IconId } from "../apps/mobile/src/features/settings/domain/settings";

type Look = { ground: string; paper: string; ink: string; route: string; bands?: string };

const LOOKS: Record<IconId, Look> = {
  paper: { ground: "#21222C", paper: PAPER_COLOUR, ink: INK_COLOUR, route: "#E0352B" },
  night: { ground: "#BD93F9", paper: "#21222C", ink: "#F8F8F2", route: "#BD93F9" },
  greenbar: {
    ground: "#1E7A48",
    paper: "#F8F9F2",
    ink: "#1F2140",
    route: "#1F2140",
    bands: "#CBE8D2",
  },
  glow: { ground: "#020806", paper: "#0A3524", ink: "#C9FFB4", route: "#2BF58A" },
  stencil: { ground: "#FF4F9A", paper: "#FBF1E2", ink: "#1743B3", route: "#1743B3" },
};

const FOLDER = join(import.meta.dirname, "../apps/mobile/assets/icons");
const SIDE = 1024;
const SLIP = { width: 560, height: 760, teeth: 7, toothDepth: 40 };
/** A run through a street grid, in the shape of an R. */
const ROUTE = "M150 470V150H316L390 204V272L326 326H262L410 470";
const BAR_WIDTHS = [2, 1, 1, 1, 3, 1, 1, 2, 2, 1, 1, 1, 3, 1, 2];

/** Few and large teeth: a receipt's own would blur into a straight edge at 60 pixels. */
function slipPath(): string {
  const { width, height, teeth, toothDepth } = SLIP;
  const half = width / teeth / 2;
  const top = `l${half} ${toothDepth}l${half} ${-toothDepth}`.repeat(teeth);
  const bottom = `l${-half} ${-toothDepth}l${-half} ${toothDepth}`.repeat(teeth);
  return `M0 0${top}V${height}${bottom}z`;
}

function barcodePath(): string {
  const unit = 400 / BAR_WIDTHS.reduce((sum, width) => sum + width);
  let x = 80;
  return BAR_WIDTHS.map((width, order) => {
    const left = x;
    x += width * unit;
    return order % 2 ? "" : `M${left} 566H${x}v100H${left}z`;
  }).join("");
}

function slip({ paper, ink, route, bands }: Look, scale: number): string {
  const stripes = bands && `<path d="M0 110h560v130H0zM0 370h560v130H0z" fill="${bands}"/>`;
  return `<g transform="translate(512 512) rotate(-6) scale(${scale}) translate(${-SLIP.width / 2} ${-SLIP.height / 2})">
    <path d="${slipPath()}" fill="${paper}"/>${stripes ?? ""}
    <path d="${ROUTE}" fill="none" stroke="${route}" stroke-width="44" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="150" cy="470" r="34" fill="${paper}" stroke="${route}" stroke-width="26"/>
    <circle cx="410" cy="470" r="44" fill="${route}"/>
    <path d="${barcodePath()}" fill="${ink}"/></g>`;
}

function tile(look: Look, cornerRadius = 0): string {
  return `<rect width="${SIDE}" height="${SIDE}" rx="${cornerRadius}" fill="${look.ground}"/>${slip(look, 1)}`;
}

function write(name: string, body: string, sidePx: number, { opaque = false } = {}): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">${body}</svg>`;
  const png = pngOf(svg, sidePx / SIDE);
  // The App Store refuses an icon that has an alpha channel, even an unused one.
  writeFileSync(
    join(FOLDER, `${name}.png`),
    opaque ? PNG.sync.write(PNG.sync.read(png), { colorType: 2 }) : png,
  );
}

/** Android may crop its icons to a circle that spans 61% of the picture. */
const ANDROID_SCALE = 0.64;
const TILE_CORNER = 230;

mkdirSync(FOLDER, { recursive: true });
for (const [id, look] of Object.entries(LOOKS)) {
  write(id, tile(look), SIDE, { opaque: true });
  write(`${id}-foreground`, slip(look, ANDROID_SCALE), SIDE);
  write(`${id}-preview`, tile(look, TILE_CORNER), 192);
}
const stencil = slip(
  { ground: "none", paper: "white", ink: "black", route: "black" },
  ANDROID_SCALE,
);
write(
  "monochrome",
  `<mask id="slip">${stencil}</mask><rect width="${SIDE}" height="${SIDE}" mask="url(#slip)"/>`,
  SIDE,
);
write("splash", slip(LOOKS.paper, 1), SIDE);
write("favicon", tile(LOOKS.paper, TILE_CORNER), 96);
