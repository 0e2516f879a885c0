const UNTRANSPILED_PACKAGE_PREFIXES = [
  "@expo",
  "@formatjs",
  "@gluestack",
  "@gorhom",
  "@legendapp",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@sentry",
  "@shopify",
  "expo",
  "immer",
  "react-error-boundary",
  "react-native",
  "react-redux",
  "reanimated-color-picker",
  "standard-navigation",
];

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    testMatch: ["**/*.test.ts?(x)"],
    modulePathIgnorePatterns: ["<rootDir>/server", "<rootDir>/.cache"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/resetState.ts"],
  })),
};
