const UNTRANSPILED_PACKAGES = [
  "@react-native[^/]*",
  "@material",
  "@react-navigation",
  "react-native[^/]*",
  "adhan",
  "jose",
  "jotai",
  "standard-navigation",
];
const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`];

module.exports = {
  // Jest's default leaves a core idle, which on two cores doubles the duration.
  maxWorkers: "100%",
  // A worker retains each finished file's copy of React Native.
  workerIdleMemoryLimit: "1.5GB",
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: [
        "<rootDir>/__tests__/{common,server,dev,scripts,e2e,src/core,src/models}/**/*.test.ts",
      ],
      testPathIgnorePatterns: ["/src/core/platform/"],
      transform: {
        "\\.[jt]s$": [
          "babel-jest",
          {
            configFile: false,
            presets: [
              ["@babel/preset-env", { targets: { node: "current" } }],
              "@babel/preset-typescript",
            ],
          },
        ],
      },
      transformIgnorePatterns,
    },
    {
      displayName: "app",
      preset: "@react-native/jest-preset",
      resolver: "react-native-reanimated/jest/resolver",
      testMatch: [
        "<rootDir>/__tests__/acceptance/**/*.test.{ts,tsx}",
        "<rootDir>/__tests__/src/{app,atoms,components,features,hooks,navigation,theme,core/platform}/**/*.test.{ts,tsx}",
      ],
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setupAppTests.ts"],
      transform: {
        "^.+\\.(js|ts|tsx)$": [
          "babel-jest",
          { plugins: ["@babel/plugin-transform-dynamic-import"] },
        ],
        "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
      },
      transformIgnorePatterns,
    },
  ],
};
