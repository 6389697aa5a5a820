const js = require("@eslint/js");
const { createTypeScriptImportResolver } = require("eslint-import-resolver-typescript");
const { importX } = require("eslint-plugin-import-x");
const reactHooks = require("eslint-plugin-react-hooks");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");
const { readdirSync } = require("node:fs");
const typescript = require("typescript-eslint");

/** A layer may import only from itself and from the layers after it. */
const LAYERS = [
  ["src/app"],
  ["src/navigation"],
  ["src/features"],
  ["src/components", "src/hooks"],
  ["src/atoms", "src/theme"],
  ["src/core"],
  ["src/models"],
  ["common/src"],
];

const layerZones = LAYERS.flatMap((target, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((from) => ({
      target,
      from,
      except: from === "src/navigation" && target.includes("src/features") ? ["./types.ts"] : [],
    })),
);

const featurePaths = readdirSync(`${__dirname}/src/features`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => `src/features/${entry.name}`);

const featureZones = featurePaths.map((from) => ({
  target: ["src/app", "src/navigation", ...featurePaths.filter((path) => path !== from)],
  from,
  except: ["./index.ts"],
}));

const DEVICE_LIBRARIES = [
  "@react-native-async-storage/async-storage",
  "@react-native-community/netinfo",
  "@react-native-voice/voice",
  "react-native-audio-record",
  "react-native-linear-gradient",
  "react-native-localize",
  "react-native-sound",
];

const HERMES_MESSAGE = "Hermes does not implement this API.";

module.exports = typescript.config(
  { ignores: ["android", "ios", "**/dist", "**/generated", "coverage"] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: {
      "import-x": importX,
      "react-hooks": reactHooks,
      "simple-import-sort": simpleImportSort,
    },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/ignore": ["node_modules", "generated"],
      "import-x/resolver-next": [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: "error",
      // Libraries take the app's theme and route types through declaration merging.
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "no-nested-ternary": "error",
      "react-hooks/exhaustive-deps": "error",
      "react-hooks/rules-of-hooks": "error",
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["*.config.js"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{src,common,server,dev,scripts,benchmarks}/**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{src,common/src,server/src}/**/*.{ts,tsx}"],
    rules: {
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ["src", "common", "server"], from: ["dev", "test"] },
            { target: ["src", "common"], from: "server" },
            { target: "server", from: "src" },
          ],
        },
      ],
    },
  },
  {
    files: ["{src,common/src}/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Pass the difference in from a dev entry point." },
        ...["TextDecoder", "structuredClone", "Buffer"].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        {
          object: "Intl",
          allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"],
          message: HERMES_MESSAGE,
        },
      ],
    },
  },
  {
    files: ["{src,common/src}/**/*.{ts,tsx}"],
    ignores: ["src/core/platform/device/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: DEVICE_LIBRARIES, patterns: ["**/device/*", "**/platform/native/*"] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: "Use the injected Clock.",
        },
        {
          selector: "MemberExpression[object.name='Math'][property.name='random']",
          message: "Use the injected RandomSource.",
        },
      ],
    },
  },
);
