import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

/** The real Skia, through its WebAssembly build, in the shape of the package's own exports. */
export async function loadHeadlessSkia(): Promise<object> {
  const lib = "@shopify/react-native-skia/lib/commonjs";
  await require(`${lib}/web/LoadSkiaWeb`).LoadSkiaWeb();
  const headless = require(`${lib}/headless`);
  return { ...headless, ...headless.getSkiaExports() };
}
