import { LIMITS } from "@route-receipt/workout";
import { parse, type TNode } from "txml/txml";

import { Unreadable } from "../skips";

export type Element = TNode;

/** How far before its end a file may close its root, leaving room for comments and padding. */
const TAIL_LENGTH = 8192;

/** Formats are told apart by their root, so a namespace prefix means nothing here. */
export function nameOf({ tagName }: Element): string {
  return tagName.slice(tagName.indexOf(":") + 1);
}

export function childrenOf(parent: Element | undefined, name?: string): Element[] {
  return (parent?.children ?? []).filter(
    (child): child is Element =>
      typeof child !== "string" && (name === undefined || nameOf(child) === name),
  );
}

export function childOf(parent: Element | undefined, name: string): Element | undefined {
  return childrenOf(parent, name)[0];
}

export function textOf(element: Element | undefined): string | undefined {
  const text = element?.children[0];
  return typeof text === "string" ? text : undefined;
}

export function attributeOf(element: Element | undefined, name: string): string | undefined {
  return element?.attributes[name]?.trim() || undefined;
}

/** txml stops without a word where a quote or a comment is left open. Then it never reaches this. */
const LAST_TAG = "parsed-to-the-end";

/** txml reads no DTD, so it knows XML's five escapes and expands no entity. */
export function parseXml(text: string): Element {
  // txml would take these two for HTML, and never return from one that is left open.
  const hasHtmlTag = text.includes("<script") || text.includes("<style");
  const xml = hasHtmlTag ? text.replace(/(<\/?)(script|style)/g, "$1_$2") : text;
  let nodes: Element["children"];
  try {
    nodes = parse(`${xml}<${LAST_TAG}/>`, {
      selfClosingTags: [],
      decodeEntities: xml.includes("&"),
    });
  } catch (error) {
    const linesBefore = /Line: (\d+)/.exec(String(error))?.[1];
    throw new Unreadable("damaged", linesBefore && `line ${Number(linesBefore) + 1}`);
  }
  const [root, last] = nodes.filter(
    (node): node is Element => typeof node !== "string" && !node.tagName.startsWith("?"),
  );
  if (last?.tagName !== LAST_TAG) throw new Unreadable("damaged");
  return root;
}

function hasTooManyPoints(text: string, pointName: string): boolean {
  if (text.length < LIMITS.pointsPerWorkout * `<${pointName} />`.length) return false;
  const pointStart = new RegExp(`<(?:[\\w.-]+:)?${pointName}[\\s>]`, "g");
  let count = 0;
  while (count <= LIMITS.pointsPerWorkout && pointStart.test(text)) count++;
  return count > LIMITS.pointsPerWorkout;
}

/** Refuses before parsing what would fill the memory, or pass for a shorter workout. */
export function parseTrackFile(text: string, names: { root: string; point: string }): Element {
  const closesRoot = new RegExp(`</([\\w.-]+:)?${names.root}\\s*>|<${names.root}[^<>]*/>`);
  if (!closesRoot.test(text.slice(-TAIL_LENGTH))) throw new Unreadable("cutOff");
  if (hasTooManyPoints(text, names.point)) throw new Unreadable("tooManyPoints");
  return parseXml(text);
}
