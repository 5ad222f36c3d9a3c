const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.resolve(__dirname, "..");

/** Builds the Metro configuration for the Expo project in `projectRoot`: the app or a dev entry. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  return withNativeWind(config, {
    input: path.join(repositoryRoot, "src/theme/global.css"),
    configPath: path.join(repositoryRoot, "tailwind.config.ts"),
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
