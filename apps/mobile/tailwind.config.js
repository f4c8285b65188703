// The values live in src/components/theme/tokens.ts, and reach these names as CSS variables.
const COLOUR_TOKENS = [
  "page",
  "chrome",
  "card",
  "raised",
  "desk",
  "border",
  "text",
  "muted",
  "accent",
  "on-accent",
  "live",
  "on-live",
  "error",
  "scrim",
];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.{ts,tsx}", "./src/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(COLOUR_TOKENS.map((name) => [name, `var(--${name})`])),
    },
    extend: { borderRadius: { card: "14px" }, maxWidth: { column: "640px" } },
  },
};
