// Three projects: `node` for code without React, and `ios` and `android` for components and device
// adapters under each platform's preset.

// Keeps Node's fetch under the platform presets, where Expo's has no native module behind it.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const PLATFORM_TEST_DIRECTORIES = ["test/screens", "test/adapters", "src/components", "src/hooks"];

// Name prefixes of the packages that publish ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@native-html",
  "@reduxjs",
  "@sentry/react-native",
  "@shopify/flash-list",
  "character-entities",
  "gifted-charts-core",
  "immer",
  "p-limit",
  "react-redux",
  "standard-navigation",
  "stringify-entities",
  "yocto-queue",
];

const sharedOptions = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/setup/cleanup.js", "<rootDir>/test/setup/texts.js"],
};

function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PLATFORM_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, "<rootDir>/test/setup/platform.js"],
    moduleNameMapper: {
      ...sharedOptions.moduleNameMapper,
      // The presets have no XMLHttpRequest, so axios reaches the fake server through its Node build.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  // The default leaves a core idle, which on two cores is half of them.
  maxWorkers: "100%",
  testSequencer: "<rootDir>/test/setup/WarmUpSequencer.js",
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.js"],
      testPathIgnorePatterns: [
        "/node_modules/",
        ...PLATFORM_TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      ],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
