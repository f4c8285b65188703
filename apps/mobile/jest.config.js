// Jest runs only the launch test, since React Native's own mocks are written for it.
const projectFor = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _watchPlugins, ...project } = preset;
  const caller = { name: "metro", bundler: "jest", engine: "hermes", platform };
  return {
    ...project,
    testMatch: ["<rootDir>/test/launch/*.check.tsx"],
    testEnvironment: "@shopify/react-native-skia/jestEnv.js",
    testEnvironmentOptions: { customExportConditions: ["react-native", "require"] },
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup.js",
      "<rootDir>/test/launch/fake-phone.ts",
    ],
    moduleNameMapper: {
      "\\.(css|pmtiles)$": "<rootDir>/test/launch/empty.js",
      ...preset.moduleNameMapper,
    },
    transform: {
      // Metro handles `import()` itself, and Jest does not.
      "/(apps|packages)/[^/]+/src/.+\\.tsx?$": [
        "babel-jest",
        { caller, plugins: ["@babel/plugin-transform-dynamic-import"] },
      ],
      "\\.m?[jt]sx?$": ["babel-jest", { caller }],
      ...preset.transform,
    },
    // As in Metro, every library goes through Babel, and only the test's own tools do not.
    transformIgnorePatterns: ["/node_modules/(@babel|better-sqlite3|canvaskit-wasm|react-dom)/"],
  };
};

module.exports = {
  projects: ["ios", "android"].map(projectFor),
  testTimeout: 120_000,
  // The app keeps timers for as long as it lives.
  forceExit: true,
};
