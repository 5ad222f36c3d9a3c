const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULE_PACKAGES = ["nativewind", "uuid", "immer", "@reduxjs", "react-redux", "uqr"];

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,test/unit}/**/*.test.tsx"],
    roots: ["<rootDir>/app", "<rootDir>/src", "<rootDir>/test/unit"],
    moduleNameMapper: { "\\.css$": "<rootDir>/test/unit/emptyModule.ts", "^@/(.*)$": "<rootDir>/src/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/unit/setup.ts"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(createPlatformProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
