import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const forbidImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "gallery", "apps/mobile/{ios,android,drizzle}"]),
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      // The type checker resolves imports, and knows about platform files and aliases.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc" },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-explicit-any": "error",
      "max-lines": ["error", 300],
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["{apps,packages}/**/*.ts"],
    ignores: ["**/*.test.ts", "**/test/**", "**/use-*.ts", "**/hooks/**"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["packages/*/src/**"],
    rules: forbidImports({
      group: ["react", "react-*", "expo", "expo-*", "@shopify/*", "node:*", "@/*", "**/apps/**"],
      message: "Packages are pure TypeScript, and imports point from apps to packages.",
    }),
  },
  {
    files: ["apps/mobile/{src,db}/**"],
    ignores: ["**/*.test.*"],
    rules: forbidImports({
      group: ["@/app/*"],
      message: "Screens import features, never the reverse.",
    }),
  },
  {
    files: ["apps/mobile/{src/components,src/lib,db}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["**/features/**"],
              allowTypeImports: true,
              message: "Features import what is shared, never the reverse.",
            },
          ],
        },
      ],
    },
  },
]);
