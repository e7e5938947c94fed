const expoPreset = require("jest-expo/jest-preset");

const transform = { "\\.m?[jt]sx?$": expoPreset.transform["\\.[jt]sx?$"] };

/** Name prefixes of the packages that ship ES modules, Flow or assets, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@open-draft",
  "@react-native",
  "@react-navigation",
  "@reduxjs/toolkit",
  "@shopify/flash-list",
  "@vexflow-fonts",
  "expo",
  "immer",
  "lucide-react-native",
  "pitchy",
  "react-native",
  "react-redux",
  "rettime",
  "standard-navigation",
  "until-async",
  "uuid",
];

const sharedConfig = {
  transform,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
  testMatch: ["**/*.test.ts?(x)"],
  // Reading a global through Jest's sandbox is slow enough to dominate signal processing tests.
  sandboxInjectedGlobals: ["Math"],
  clearMocks: true,
};

module.exports = {
  testTimeout: 120_000,
  // A worker's heap grows with each test file, and on two cores one worker runs them all.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      roots: ["<rootDir>/src/lib", "<rootDir>/src/data"],
      moduleNameMapper: expoPreset.moduleNameMapper,
      setupFilesAfterEnv: ["<rootDir>/test/networkGuard.ts"],
    },
    {
      ...sharedConfig,
      displayName: "app",
      preset: "jest-expo",
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/(lib|data)/"],
      setupFilesAfterEnv: ["<rootDir>/test/networkGuard.ts", "<rootDir>/test/nativeMocks.ts"],
    },
  ],
};
