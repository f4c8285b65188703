export * from "./camera";
export * from "./drawing/marks";
export { writeSvg } from "./drawing/svg";
export { traceOutline } from "./drawing/trace";
