export * from "./camera";
export * from "./drawing/marks";
export { writeSvg } from "./drawing/svg";
export * from "./hit";
export {
  CLOSEST_SCALE,
  composeSheet,
  panesOf,
  roamOf,
  type Sheet,
  wholeSheet,
} from "./layout/sheet";
export * from "./look";
export * from "./poster";
export * from "./routes";
export * from "./views/coloured-routes";
export * from "./views/grid";
export { heatCeiling } from "./views/heat-scale";
export { drawHighlight } from "./views/highlight";
export { drawHeatKey, HEAT_KEY_SIZE } from "./views/keys";
export * from "./views/sheet";
export {
  printRoundDistance,
  printRouteCount,
  printTotals,
  wallWording,
  type WallWording,
} from "./wording";
