import expo from "eslint-config-expo/flat.js";
import boundaries from "eslint-plugin-boundaries";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/__tests__/**", "test/**", "app/src/test/**"];
const CONFIGS = ["**/*.config.ts"];

// Each layer of the app may import those after it.
const APP_LAYERS = [
  "navigation",
  "components",
  "hooks",
  "atoms",
  "services",
  "api",
  "utils",
  "i18n",
  "constants",
  "assets",
];

const MAY_IMPORT = {
  core: [],
  backend: ["core"],
  app: [...APP_LAYERS, "core"],
  watch: [...APP_LAYERS.filter((layer) => layer !== "navigation"), "core"],
  ...Object.fromEntries(APP_LAYERS.map((layer, index) => [layer, [...APP_LAYERS.slice(index + 1), "core"]])),
};

// The types of the DOM and of ES2022 promise these, but Hermes and React Native lack them.
const NOT_ON_PHONES = {
  globals:
    "Atomics crypto document FinalizationRegistry indexedDB localStorage location navigator SharedArrayBuffer WebAssembly window",
  ofIntl: "DisplayNames ListFormat RelativeTimeFormat Segmenter",
  message: "A phone lacks it, and no browser test would show that.",
};

const ELEMENTS = [
  ...APP_LAYERS.map((layer) => ({ type: layer, pattern: `app/src/${layer}` })),
  ...["core", "backend", "app", "watch", "dev", "test", "bench"].map((folder) => ({ type: folder, pattern: folder })),
];

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/public", ".data", "test-results", "playwright-report"]),
  {
    files: ["{app,watch,dev/app,dev/watch}/**/*.{js,mjs,ts,tsx}"],
    extends: [expo],
    // tsc checks imports, and these rules would parse every library again.
    rules: Object.fromEntries(
      [
        "no-unresolved",
        "namespace",
        "named",
        "default",
        "export",
        "no-named-as-default",
        "no-named-as-default-member",
      ].map((rule) => [`import/${rule}`, "off"]),
    ),
  },
  {
    files: ["**/*.{js,mjs,ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, ...CONFIGS],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ["{core,backend,app,watch}/**/*.{ts,tsx}"],
    ignores: TESTS,
    plugins: { boundaries },
    settings: {
      "import/resolver": { typescript: { project: "app/tsconfig.json" } },
      "boundaries/elements": ELEMENTS.map((element) => ({ ...element, partialMatch: false })),
    },
    rules: {
      "boundaries/dependencies": [
        "error",
        {
          default: "disallow",
          policies: Object.entries(MAY_IMPORT).map(([type, types]) => ({
            from: { element: { type } },
            allow: { to: { element: { types: [type, ...types] } } },
          })),
        },
      ],
    },
  },
  {
    files: ["{core,app/src,watch/src}/**/*.{ts,tsx}"],
    ignores: [...TESTS, "**/*.web.{ts,tsx}", "**/gl-*.ts", "**/start-service-worker.ts"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NOT_ON_PHONES.globals.split(" ").map((name) => ({ name, message: NOT_ON_PHONES.message })),
      ],
      "no-restricted-properties": [
        "error",
        ...NOT_ON_PHONES.ofIntl
          .split(" ")
          .map((property) => ({ object: "Intl", property, message: NOT_ON_PHONES.message })),
        { property: "throwIfAborted", message: NOT_ON_PHONES.message },
      ],
    },
  },
  { files: ["app/jest.config.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{app,watch}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(NODE_ENV|__DEV__)$/]",
          message: "Browser tests run the exported app, so they would never see a branch for development.",
        },
      ],
    },
  },
  {
    files: ["core/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Core has no clock: take the time as an argument.",
        },
      ],
    },
  },
]);
