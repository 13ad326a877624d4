const alias = { "^@/(.*)$": "<rootDir>/$1" };
// In Jest's sandbox, looking a global up costs more than the rest of a hot loop.
const sandboxInjectedGlobals = ["Math", "Number", "Int32Array", "Uint8Array"];
const inNode = {
  testEnvironment: "node",
  moduleNameMapper: alias,
  sandboxInjectedGlobals,
  transform: { "\\.ts$": "<rootDir>/tests/support/esbuildTransform.js" },
};

module.exports = {
  testTimeout: 180_000,
  maxWorkers: "100%",
  projects: [
    { ...inNode, displayName: "engine", roots: ["<rootDir>/tests/engine", "<rootDir>/tests/tools"] },
    { ...inNode, displayName: "builds", roots: ["<rootDir>/tests/builds"] },
    {
      displayName: "app",
      preset: "jest-expo",
      sandboxInjectedGlobals,
      roots: ["<rootDir>/tests/app", "<rootDir>/tests/phone"],
      resolver: "react-native-reanimated/jest/resolver.js",
      setupFiles: ["react-native-gesture-handler/jestSetup", "./tests/support/appSetup.js"],
      setupFilesAfterEnv: ["./tests/support/viewTree.js"],
      moduleNameMapper: {
        ...alias,
        "^lucide-react-native/icons/(.*)$": "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      },
      transformIgnorePatterns: [
        "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|@gorhom|uuid))",
      ],
    },
  ],
};
