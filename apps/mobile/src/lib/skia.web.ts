import canvasKitWasm from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { Asset } from "expo-asset";

/** Must settle before any module that imports Skia is loaded. */
export async function loadSkia(): Promise<void> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri });
}
