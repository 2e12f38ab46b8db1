// Lint rules for all JavaScript, including the import rules between the app's layers.

import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

const TEST_FILES = ["**/*.test.js", "mobile/test/**"];

// From the top layer down. A layer imports only from the entries below it.
const LAYERS = [
  ["app"],
  ["src/components", "src/hooks"],
  ["src/store"],
  ["src/services"],
  ["src/db", "src/api"],
];

const resolveMobilePaths = (paths) => paths.map((path) => `./mobile/${path}`);

const defineZone = (importers, forbiddenImports, message) => ({
  target: resolveMobilePaths(importers),
  from: resolveMobilePaths(forbiddenImports),
  message,
});

const LAYER_ZONES = [
  ...LAYERS.slice(1).map((layer, index) =>
    defineZone(layer, LAYERS.slice(0, index + 1).flat(), "A layer cannot import a higher layer."),
  ),
  defineZone(
    ["app", "src/components", "src/hooks"],
    ["src/services", "src/db", "src/api"],
    "Screens reach services and data through src/store. Pure functions belong in src/utils.",
  ),
  defineZone(["src/store"], ["src/db", "src/api"], "The store reaches data through src/services."),
  defineZone(
    ["src/utils", "src/i18n", "src/theme", "src/adapters"],
    LAYERS.flat(),
    "Shared modules and adapters cannot import a layer.",
  ),
  defineZone(LAYERS.flat(), ["src/adapters"], "Adapters are injected by the entry point."),
  defineZone(["app", "src", "index.js"], ["dev", "test"], "A release excludes dev/ and test/."),
];

const ADAPTER_ONLY_MODULES = {
  group: [
    "@react-native-community/datetimepicker",
    "expo-background-task",
    "expo-file-system",
    "expo-notifications",
    "expo-secure-store",
    "expo-sqlite",
    "expo-task-manager",
    "react-native-webview",
  ],
  message: "Only src/adapters imports a native module that has a stand-in.",
};

const REACT_MODULES = {
  regex: "^(react|expo)($|[-/])",
  message: "Services, repositories and API functions run without React or native modules.",
};

// Node and Chromium have these, so no test would show that the phone's JavaScript engine may not.
const UNSUPPORTED_PROPERTIES = [
  ...["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
  ...["fromAsync", "groupBy", "throwIfAborted", "toSorted", "withResolvers"].map((property) => ({
    property,
  })),
].map((restriction) => ({ ...restriction, message: "React Native on Hermes may lack it." }));

const ELEMENT_QUERY = "CallExpression[callee.property.name=/^(query|get)(All)?By/]";
const selectAssertion = (matcher) =>
  `MemberExpression[property.name="${matcher}"] > CallExpression.object > ${ELEMENT_QUERY}`;

// A failing matcher of Jest prints the element's whole fiber tree. That takes seconds, and a
// `waitFor` that repeats it leaves the app no time to reach the expected state.
const SLOW_ASSERTIONS = [
  { selector: selectAssertion("toBeNull"), message: "Use .not.toBeOnTheScreen()." },
  {
    selector: `CallExpression[callee.name="waitFor"] ${selectAssertion("toHaveLength")}`,
    message: "Inside waitFor, assert on the array's length with toBe.",
  },
];

export default defineConfig([
  globalIgnores([
    "**/.expo/",
    "**/.venv/",
    "**/dist/",
    "**/var/",
    "**/*.d.ts",
    "mobile/android/",
    "mobile/ios/",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  {
    settings: {
      "import/resolver": {
        alias: {
          map: [
            ["@", `${import.meta.dirname}/mobile/src`],
            ["@test", `${import.meta.dirname}/mobile/test`],
          ],
          extensions: [".js", ".json"],
        },
        typescript: true,
      },
    },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "import/named": "error",
      "no-empty": "error",
      "prefer-const": "error",
    },
  },
  {
    files: ["mobile/app/**", "mobile/src/**", "mobile/index.js"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: LAYER_ZONES },
      ],
      "no-restricted-globals": ["error", "crypto", "document", "localStorage", "Iterator"],
      "no-restricted-properties": ["error", ...UNSUPPORTED_PROPERTIES],
    },
  },
  {
    files: ["mobile/app/**", "mobile/src/**"],
    ignores: [...TEST_FILES, "mobile/src/adapters/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [ADAPTER_ONLY_MODULES] }] },
  },
  {
    files: ["mobile/src/{api,db,services}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [ADAPTER_ONLY_MODULES, REACT_MODULES] }],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { "no-restricted-syntax": ["error", ...SLOW_ASSERTIONS] },
  },
  {
    files: ["bench/**", "e2e/**", "scripts/**", "**/*.config.{js,mjs}"],
    languageOptions: { globals: globals.node },
    // Playwright names a fixture's callback `use`, and these files are never bundled by Expo.
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
      "react-hooks/rules-of-hooks": "off",
    },
  },
]);
