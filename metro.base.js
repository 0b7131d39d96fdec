const { getDefaultConfig } = require("expo/metro-config");

/**
 * Builds the Metro configuration shared by the production and development entries.
 * @param {string} projectRoot
 * @returns {import("expo/metro-config").MetroConfig}
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite loads SQLite as WebAssembly on web.
  config.resolver.assetExts.push("wasm");
  // Inline requires defer each module's evaluation to its first use, which shortens cold start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
