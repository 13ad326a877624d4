const alias = { "^@/(.*)$": "<rootDir>/$1" };
const inNode = {
  testEnvironment: "node",
  moduleNameMapper: alias,
  transform: { "\\.ts$": "<rootDir>/tests/support/esbuildTransform.js" },
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...inNode, displayName: "engine", roots: ["<rootDir>/tests/engine", "<rootDir>/tests/tools"] },
    { ...inNode, displayName: "builds", roots: ["<rootDir>/tests/builds"] },
    {
      displayName: "app",
      preset: "jest-expo",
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
