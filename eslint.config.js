const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "bench/**"];

const NON_PRODUCT = {
  regex: "(^|/)(dev|test|bench)/",
  message: "Only dev/, test/ and bench/ import from them.",
};
const FIREBASE = { regex: "^firebase(/|$)", message: "Only src/data imports the Firebase client SDK." };
const SERVER = {
  regex: "^firebase-(admin|functions)|functions/src",
  message: "The app does not import the server.",
};
const ICON_SET = { regex: "^@expo/vector-icons", message: "Use the Icon component." };
const IMPURE = { regex: "^(react|expo|node:)", message: "src/domain has no React, Expo or Node." };

function forbidLayers(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+(src/)?)(${layers.join("|")})/`,
    message: "Imports run one way: app → features → data, device, components → domain, theme.",
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [NON_PRODUCT, ...patterns] }] },
  };
}

const TOKEN_RULES = [
  {
    selector: "Literal[value=/^#[0-9a-f]{3,8}$|^(rgb|hsl)a?\\(/i]",
    message: "Use a color token from src/theme.",
  },
  {
    selector: "Literal[value=/[a-z]-\\[[^\\]]+\\]/]:not([regex])",
    message: "Use a token, not an arbitrary Tailwind value.",
  },
  {
    selector: "TemplateElement[value.raw=/[a-z]-\\[[^\\]]+\\]|#[0-9a-fA-F]{6}/]",
    message: "Use a token from src/theme.",
  },
];

const CLOCK_RULES = [
  {
    selector: "CallExpression[callee.property.name='now']",
    message: "src/domain takes the time as a parameter.",
  },
  {
    selector: "NewExpression[callee.name='Date'][arguments.length=0]",
    message: "src/domain takes the time as a parameter.",
  },
];

module.exports = defineConfig([
  { ignores: ["**/{dist,lib,.build,.expo}/", "test-results/", "**/storybook.requires.ts"] },
  expoConfig,
  {
    // The type checker covers these, and they parse every imported package again.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{app,src}/**"],
    ignores: ["src/theme/**", ...TEST_FILES],
    rules: { "no-restricted-syntax": ["error", ...TOKEN_RULES] },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", ...TOKEN_RULES, ...CLOCK_RULES] },
  },
  restrictImports(["index.tsx", "scripts/**"], []),
  restrictImports(["app/**"], [FIREBASE, SERVER, forbidLayers("data", "device", "components")]),
  restrictImports(["src/features/**"], [FIREBASE, SERVER, ICON_SET]),
  restrictImports(["src/data/**"], [SERVER, forbidLayers("features", "device", "components")]),
  restrictImports(["src/device/**"], [FIREBASE, SERVER, forbidLayers("features", "data", "components")]),
  restrictImports(
    ["src/components/**"],
    [FIREBASE, SERVER, ICON_SET, forbidLayers("features", "data", "device")],
  ),
  restrictImports(["src/components/ui/Icon.tsx"], []),
  restrictImports(
    ["src/theme/**"],
    [FIREBASE, SERVER, forbidLayers("features", "data", "device", "components")],
  ),
  restrictImports(
    ["src/domain/**"],
    [FIREBASE, SERVER, IMPURE, forbidLayers("features", "data", "device", "components", "theme")],
  ),
  restrictImports(
    ["functions/src/**"],
    [FIREBASE, forbidLayers("features", "data", "device", "components", "theme")],
  ),
]);
