const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "lucide-react-native",
  "@formatjs",
  "@gorhom",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

/** Runs `*.native.test.*` and `*.<platform>.test.*` under the jest-expo preset of `platform`. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/**/*.(native|${platform}).test.ts?(x)`],
    transform: { "\\.mjs$": "babel-jest" },
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "\\.(native|ios|android)\\.test\\."],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
