// What the installed Swift renderer can draw, read from its source. On a phone, anything else
// vanishes without an error.
import { readFileSync } from "node:fs";
import { join } from "node:path";

import { childrenOf, folderOfPackage, nodesIn, type WidgetNode } from "./widget-runtime";

const readSwift = (packageName: string, path: string): string =>
  readFileSync(join(folderOfPackage(packageName), "ios", path), "utf8");

const namesIn = (source: string, pattern: RegExp): string[] =>
  [...source.matchAll(pattern)].map(([, name]) => name!);

const releaseViews = readSwift("expo-widgets", "Widgets/DynamicView.swift").split("#if DEBUG")[0]!;
const viewCases = releaseViews.split(/case (?=")/).slice(1);
const nameOf = (viewCase: string): string => viewCase.split('"')[1]!;

const VIEWS = new Set(viewCases.map(nameOf));
const PARENTS = new Set(viewCases.filter((body) => body.includes("updateChildren")).map(nameOf));

const registry = readSwift("@expo/ui", "Modifiers/ViewModifierRegistry.swift");
const MODIFIERS = new Set(
  namesIn(
    registry + readSwift("expo-widgets", "Widgets/WidgetModifiers.swift"),
    /register\("(\w+)"\)/g,
  ),
);
const IMAGE_MODIFIERS = new Set([
  ...namesIn(registry.split("func applyImageModifier")[1]!.split("func ")[0]!, /case "(\w+)"/g),
  ...namesIn(readSwift("@expo/ui", "Modifiers/View+ModifierArray.swift"), /String == "(\w+)"/g),
]);

/** TextView applies its modifiers, and so does the base view around it. These ones add up. */
const DOUBLED_ON_TEXT = new Set(["padding", "offset", "opacity", "scaleEffect", "rotationEffect"]);

function faultsOf(node: WidgetNode): string[] {
  if (!VIEWS.has(node.type)) return [`Unknown view ${node.type}`];

  const faults = (node.props.modifiers ?? []).flatMap(({ $type }) => {
    const isKnown =
      MODIFIERS.has($type) || (node.type === "ImageView" && IMAGE_MODIFIERS.has($type));
    if (!isKnown) return [`Unknown modifier ${$type} on ${node.type}`];
    if (node.type === "TextView" && DOUBLED_ON_TEXT.has($type)) {
      return [`${$type} is applied twice on TextView`];
    }
    return [];
  });
  if (!PARENTS.has(node.type) && childrenOf(node).length > 0) {
    faults.push(`${node.type} drops its children`);
  }
  return faults;
}

/** Empty when the phone would draw the whole tree as written. */
export function rendererFaultsIn(tree: WidgetNode): string[] {
  return nodesIn(tree).flatMap(faultsOf);
}
