const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@lucide",
  "@formatjs",
  "@gorhom",
  "country-to-currency",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  testEnvironment: "<rootDir>/test/TimeZoneEnvironment.js",
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/**
 * Runs `*.native.test.*` and `*.<platform>.test.*` under the jest-expo preset of `platform`.
 * @param {"ios" | "android"} platform
 */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    setupFiles: ["<rootDir>/test/nativeSetup.ts"],
    testMatch: [`<rootDir>/**/*.(native|${platform}).test.ts?(x)`],
    transform: { "\\.mjs$": "babel-jest" },
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testMatch: ["<rootDir>/**/__tests__/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.(native|ios|android)\\.test\\."],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
    { ...sharedOptions, displayName: "release", testMatch: ["<rootDir>/test/release/*.test.ts"] },
  ],
};
