const path = require("node:path");
const createAppConfig = require("../app.config");

/**
 * The development entry uses Expo's default page, which has no embedded favicon.
 * @param {import("expo/config").ConfigContext} context
 * @returns {import("expo/config").ExpoConfig}
 */
module.exports = (context) => {
  const config = createAppConfig(context);
  return { ...config, web: { ...config.web, favicon: path.join(__dirname, "../assets/logo.png") } };
};
