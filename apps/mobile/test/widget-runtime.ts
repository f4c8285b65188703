// Runs a widget or Live Activity layout the way the iOS extension does: the app's Babel
// configuration turns it into a string, and expo-widgets' own bundle evaluates that string.
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, renameSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { createContext, runInContext, runInNewContext } from "node:vm";

export type WidgetModifier = { $type: string } & Record<string, unknown>;

export type WidgetNode = {
  type: string;
  props: { modifiers?: WidgetModifier[]; children?: unknown } & Record<string, unknown>;
};

const APP_FOLDER = join(import.meta.dirname, "..");
const require = createRequire(import.meta.url);

export const folderOfPackage = (name: string): string =>
  dirname(require.resolve(`${name}/package.json`));

/** Built by the script that Xcode runs, once for each pair of installed versions. */
function readRuntimeBundle(): string {
  const versions = ["expo-widgets", "@expo/ui"].map(
    (name) => require(`${name}/package.json`).version,
  );
  const file = join(folderOfPackage("expo-widgets"), "../.cache", `widgets-${versions.join("-")}`);
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    const script = join(folderOfPackage("expo-widgets"), "scripts/build-bundle.mjs");
    mkdirSync(dirname(file), { recursive: true });
    execFileSync(process.execPath, [script, APP_FOLDER, "--bundle-output", draft], {
      env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: "pipe",
    });
    renameSync(draft, file);
  }
  return readFileSync(file, "utf8");
}

/** The string that an iOS release build holds for an exported `"widget"` function. */
export function compileLayout(pathInApp: string, exportName: string): string {
  const { code } = require("@babel/core").transformFileSync(join(APP_FOLDER, pathInApp), {
    cwd: APP_FOLDER,
    envName: "production",
    caller: { name: "metro", bundler: "metro", platform: "ios", engine: "hermes", isDev: false },
  });
  // Whatever the file imports is out of a layout's reach, so its imports need not work.
  const inert: unknown = new Proxy(() => {}, { get: () => inert, apply: () => inert });
  const exports: Record<string, unknown> = {};
  runInNewContext(code, { exports, require: () => inert });

  const layout = exports[exportName];
  if (typeof layout !== "string") throw new Error(`${exportName} is not a "widget" function.`);
  return layout;
}

/** A widget gives one node; a Live Activity gives a record of sections. */
export function loadLayout<Result = WidgetNode>(
  layout: string,
): (props: object, environment: object) => Result {
  const runtime = createContext({});
  runInContext(readRuntimeBundle(), runtime);
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  return (props, environment) =>
    runtime.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
}

/** As in Swift, children that are not nodes (false, null, bare text) are dropped. */
export function childrenOf(node: WidgetNode): WidgetNode[] {
  return [node.props.children]
    .flat(Infinity)
    .filter((child): child is WidgetNode => typeof child === "object" && child !== null);
}

export function nodesIn(node: WidgetNode): WidgetNode[] {
  return [node, ...childrenOf(node).flatMap(nodesIn)];
}

export function textsIn(node: WidgetNode): string[] {
  return nodesIn(node).flatMap(({ props }) => (typeof props.text === "string" ? [props.text] : []));
}

export function modifiersIn(node: WidgetNode, type: string): WidgetModifier[] {
  return nodesIn(node)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter((modifier) => modifier.$type === type);
}
