const path = require("node:path");
const { getConfig } = require("expo/config");

const { exp: appConfig } = getConfig(path.join(__dirname, ".."), { skipPlugins: true });

// A development build takes its native settings from the root project; this config only drives the bundle.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { ...appConfig.web, favicon: path.join(__dirname, "..", appConfig.web.favicon) },
  plugins: [["expo-router", { sitemap: false }]],
};
