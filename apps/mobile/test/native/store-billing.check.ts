import { readFileSync } from "node:fs";
import { join } from "node:path";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";
import { describe, expect, test } from "vitest";

registerDynamicLanguage({ kotlin, swift });

const read = (path: string) => readFileSync(join(import.meta.dirname, "../..", path), "utf8");
const namesIn = (text: string, pattern: RegExp) =>
  [...new Set([...text.matchAll(pattern)].map(([, name]) => name))].sort();

describe.each([
  ["swift", "ios/StoreBillingModule.swift", "ios"],
  ["kotlin", "android/src/main/java/app/routereceipt/billing/StoreBillingModule.kt", "android"],
])("the billing module in %s", (language, path, platform) => {
  const source = read(`modules/store-billing/${path}`);

  test("parses", () => {
    const faults = parse(language, source)
      .root()
      .findAll({ rule: { kind: "ERROR" } });
    expect(faults.map((fault) => fault.text())).toEqual([]);
  });

  test("defines exactly the functions that the app calls", () => {
    const caller = read(`src/features/pro/billing/billing.${platform}.ts`);
    expect(namesIn(source, /AsyncFunction\("(\w+)"\)/g)).toEqual(
      namesIn(caller, /\b(?:storeKit|play)\.(?!addListener)(\w+)\(/g),
    );
  });
});
