const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** Each layer may import only from the layers after it. */
const LAYERS = [
  ["index.tsx"],
  ["AppRoot.tsx"],
  ["app"],
  ["components"],
  ["widgets"],
  ["hooks"],
  ["store"],
  ["services"],
  ["db"],
  ["domain"],
  ["content", "constants", "i18n", "types"],
];
const TOOLING_DIRECTORIES = ["dev", "test", "e2e", "bench"];
const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**", "bench/**", "playwright.config.ts"];

const HERMES_MESSAGE = "Hermes does not implement this API on every platform.";
const MISSING_IN_HERMES = {
  Intl: ["RelativeTimeFormat", "DisplayNames", "ListFormat", "Segmenter", "Locale", "supportedValuesOf"],
  crypto: ["randomUUID", "getRandomValues"],
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "dist-native/", "android/", "ios/", "**/.expo/", "test-results/", "playwright-report/"] },
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "@lucide/icons",
              allowTypeImports: true,
              message: "Import @lucide/icons/icons/<name>.",
            },
          ],
        },
      ],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: LAYERS.map((layer, index) => ({
            target: layer,
            from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
          })),
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "formatToParts", message: HERMES_MESSAGE },
        ...Object.entries(MISSING_IN_HERMES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE }))
        ),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name=/^(signDisplay|notation|currencyDisplay)$/]", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo/*", "@/i18n*"] }] },
  },
]);
