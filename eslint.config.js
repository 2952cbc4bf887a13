const { readdirSync } = require("node:fs");

const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const typescriptEslint = require("typescript-eslint");

/** Directories of src/. Each may import only from its own and later entries. */
const LAYERS = [
  ["app"],
  ["navigation"],
  ["features"],
  ["components", "atoms"],
  ["theme", "core"],
  ["models"],
];

const DEV_AND_TEST = {
  regex: "^(\\.\\.?/)+(dev|test)/",
  message: "The release bundle must not import dev/ or test/.",
};
const ANDROID_SERVICES = {
  regex: "^@notifee/|^react-native-(sound|localize)$|^@sayem314/|/platform/android/",
  message: "Only index.js and src/core/platform/android/ may depend on Android services.",
};
const REACT = { regex: "^(react|jotai)$", message: "src/core and src/models contain no React." };
const NAVIGATION = {
  regex: "^(\\.\\./)+navigation/",
  allowTypeImports: true,
  message: "A feature may import only the route types from src/navigation.",
};
const OTHER_FEATURE = {
  regex: `^(\\.\\./)+(features/)?(${readdirSync(`${__dirname}/src/features`).join("|")})/`,
  message: "A feature reaches another feature only through a route.",
};

function forbidDirectories(directories) {
  return directories.map((directory) => ({
    regex: `^(\\.\\./)+${directory}/`,
    message: `src/${directory} is a higher layer; see docs/architecture.md.`,
  }));
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] },
  };
}

function listForbiddenImports(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const higherLayers =
    directory === "features"
      ? [...forbidDirectories(["app"]), NAVIGATION, OTHER_FEATURE]
      : forbidDirectories(LAYERS.slice(0, layerIndex).flat());
  return [
    DEV_AND_TEST,
    ...higherLayers,
    ...(["core", "models"].includes(directory) ? [REACT] : []),
  ];
}

module.exports = [
  { ignores: ["android/", "**/build/", "coverage/", "test-results/", "**/.expo/"] },
  ...reactNativeConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "simple-import-sort/imports": "error",
      "simple-import-sort/exports": "error",
      // The spec stores repeat days as a bitmask.
      "no-bitwise": "off",
      // `void` marks a promise that handles its own errors.
      "no-void": "off",
    },
  },
  {
    files: ["{src,dev,scripts}/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((c) => c.rules)),
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
      // An implementation of an asynchronous interface may have nothing to await.
      "@typescript-eslint/require-await": "off",
      // Objects are built from closures, so no method depends on `this`.
      "@typescript-eslint/unbound-method": "off",
    },
  },
  { files: ["test/**", "benchmarks/**"], languageOptions: { globals: { jest: "readonly" } } },
  ...LAYERS.flat().map((directory) =>
    restrictImports(`src/${directory}/**/*.{ts,tsx}`, [
      ...listForbiddenImports(directory),
      ANDROID_SERVICES,
    ]),
  ),
  restrictImports("src/core/platform/android/**/*.ts", listForbiddenImports("core")),
];
