type Paint = {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeLinecap?: "butt" | "round" | "square";
  strokeLinejoin?: "miter" | "round" | "bevel";
  strokeDasharray?: string;
};

type InUserSpace = { id: string; gradientUnits: "userSpaceOnUse" };

/**
 * Every element that a receipt may use, with its props as react-native-svg names them. Masks,
 * filters and group opacity are left out, because each costs Android a full-size bitmap.
 */
type PropsByTag = {
  defs: Record<string, never>;
  g: Paint & { id?: string; transform?: string; clipPath?: string };
  path: Paint & { id?: string; d: string };
  use: Paint & { href: string; x?: number; y?: number };
  clipPath: { id: string };
  pattern: { id: string; width: number; height: number; patternUnits: "userSpaceOnUse" };
  linearGradient: InUserSpace & { x1: number; y1: number; x2: number; y2: number };
  radialGradient: InUserSpace & { cx: number; cy: number; r: number };
  stop: { offset: number; stopColor: string; stopOpacity: number };
};

export type DrawingTag = keyof PropsByTag;

export type DrawingNode = {
  [Tag in DrawingTag]: { tag: Tag; props: PropsByTag[Tag]; children?: DrawingNode[] };
}[DrawingTag];

/** Lengths are in printer dots. */
export type Drawing = {
  id: string;
  barcodeValue: string;
  width: number;
  height: number;
  nodes: DrawingNode[];
  /** The y at which each printed line ends, ascending. The last is the height. */
  lineStops: number[];
  /** The receipt as plain lines, for a screen reader. */
  text: string[];
  /** Every shape lies on whole dots, and should be drawn without anti-aliasing. */
  isOneBit?: boolean;
};

export function node<Tag extends DrawingTag>(
  tag: Tag,
  props: PropsByTag[Tag],
  children?: DrawingNode[],
): DrawingNode {
  return { tag, props, children } as DrawingNode;
}

/** Ids are global to a web page, so each drawing shown in one needs a scope of its own. */
export function scopedNodes(nodes: readonly DrawingNode[], scope: string): DrawingNode[] {
  const prefix = `r${scope.replace(/\W/g, "")}-`;
  const scoped = ([name, value]: [string, unknown]): [string, unknown] => {
    if (typeof value !== "string" || name === "d") return [name, value];
    if (name === "id") return [name, prefix + value];
    return [name, value.replace(name === "href" ? /^#/ : /^url\(#/, `$&${prefix}`)];
  };
  return nodes.map(({ tag, props, children }) =>
    node(
      tag,
      Object.fromEntries(Object.entries(props).map(scoped)) as typeof props,
      children && scopedNodes(children, scope),
    ),
  );
}

const CAMEL_CASE_ATTRIBUTES = new Set(["gradientUnits", "patternUnits"]);
const attributeNames = new Map<string, string>();

function attributeName(prop: string): string {
  let name = attributeNames.get(prop);
  if (name === undefined) {
    name = CAMEL_CASE_ATTRIBUTES.has(prop) ? prop : prop.replace(/[A-Z]/g, "-$&").toLowerCase();
    attributeNames.set(prop, name);
  }
  return name;
}

// Nothing needs escaping: words reach the tree only as glyph outlines.
function markupOf({ tag, props, children }: DrawingNode): string {
  let markup = `<${tag}`;
  for (const [prop, value] of Object.entries(props)) {
    if (value !== undefined) markup += ` ${attributeName(prop)}="${value}"`;
  }
  if (!children) return `${markup}/>`;
  markup += ">";
  for (const child of children) markup += markupOf(child);
  return `${markup}</${tag}>`;
}

export function toSvg({ width, height, nodes, isOneBit }: Drawing): string {
  const edges = isOneBit ? ` shape-rendering="crispEdges"` : "";
  let svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"${edges}>`;
  for (const child of nodes) svg += markupOf(child);
  return `${svg}</svg>`;
}

const CAPTURE_LIMIT_PX = 8000;
const PIXELS_PER_DOT = [2, 1.5, 1];

/** Pixels per dot for a shared picture. Each step keeps the barcode's bars on whole pixels. */
export function exportScale({ height }: Pick<Drawing, "height">): number {
  return (
    PIXELS_PER_DOT.find((scale) => height * scale < CAPTURE_LIMIT_PX) ??
    (CAPTURE_LIMIT_PX - 1) / height
  );
}
