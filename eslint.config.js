const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const LAYERS = ["screens", "components", "hooks", "services", "engine"];
const outside = ["tools", "tests", "e2e"];

/** Imports run down the layers only. */
const forbid = (folders, names, more = []) => ({
  files: folders.map((folder) => `${folder}/**`),
  rules: {
    "no-restricted-imports": [
      "error",
      { patterns: [{ regex: `^(@/|(\\.\\./)+)(${[...names, ...outside].join("|")})/` }, ...more] },
    ],
  },
});

module.exports = defineConfig([
  { ignores: ["dist", ".cache", ".expo", "android", "ios", "test-results"] },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**", "e2e/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["tests/**", "e2e/**", "tools/**", "plugins/**", "*.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  forbid(["screens"], []),
  forbid(["components", "hooks"], ["screens"]),
  forbid(["services"], ["screens", "components", "hooks"]),
  forbid(["constants", "locales"], LAYERS),
  forbid(
    ["engine"],
    [],
    [{ regex: "^(?!\\.|pdf-lib|fflate)", message: "The engine imports only itself, pdf-lib and fflate." }],
  ),
]);
