const { getConfig } = require("expo/config");
const { createMetroConfig } = require("./scripts/createMetroConfig");

// A web build inlines the app config into a cached module, so the config has to be part of the cache key.
const cacheVersion = JSON.stringify(getConfig(__dirname, { skipPlugins: true }).exp);

module.exports = { ...createMetroConfig(__dirname), cacheVersion };
