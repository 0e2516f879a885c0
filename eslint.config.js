const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

// A layer may import only from itself and from the layers after it.
const LAYERS = [
  ["./dev", "./e2e", "./test"],
  ["./app", "./index.ts"],
  ["./components"],
  ["./hooks"],
  ["./store", "./services"],
  ["./lib", "./constants", "./locales"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const designSystemZone = { target: "./components/ui", from: ["./services", "./store"] };

module.exports = defineConfig([
  globalIgnores([
    ".cache",
    "**/.expo",
    "**/dist",
    "dev/public",
    "server",
    "services/api/generated",
    "test-results",
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      // tsc checks the same things without parsing every dependency again.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, designSystemZone] }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["**/*.test.*", "e2e/**", "test/**"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "Property[key.name='textTransform']",
          message: 'It ignores the app\'s language, and turns "tarih" into "TARIH", not "TARİH".',
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
