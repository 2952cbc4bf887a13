const TRANSFORMED_PACKAGES = [
  "react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@notifee",
  "@sayem314",
  "expo[^/]*",
  "color[^/]*",
  "react-error-boundary",
];

module.exports = {
  preset: "@react-native/jest-preset",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup.js", "<rootDir>/test/setup/mockSafeArea.js"],
  transform: { "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js" },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")})/)`],
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: "100%",
  // The first test that renders the app transforms every library when the cache is empty.
  testTimeout: 120_000,
  collectCoverageFrom: ["src/**/*.{ts,tsx}"],
  coverageReporters: ["text-summary", "lcov"],
  coverageThreshold: { global: { lines: 90, statements: 90, functions: 90, branches: 85 } },
};
