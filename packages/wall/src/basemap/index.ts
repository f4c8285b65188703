export { PackError, type ReadRange } from "./archive";
export { type Atlas, openAtlas } from "./atlas";
export { type BaseMap, loadBaseMap } from "./base-map";
export { drawCredits, drawScaleBar, MAP_CREDITS } from "./furniture";
export { inspectPack, type PackFacts } from "./inspect-pack";
export { FURNITURE_HEIGHT, MAP_PALETTES } from "./style";
