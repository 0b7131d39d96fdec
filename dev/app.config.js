const path = require("node:path");
const createAppConfig = require("../app.config");

/**
 * The development entry uses Expo's default page, which has no embedded favicon. Route types are generated for
 * the root project only.
 * @param {import("expo/config").ConfigContext} context
 * @returns {import("expo/config").ExpoConfig}
 */
module.exports = (context) => {
  const config = createAppConfig(context);
  return {
    ...config,
    experiments: { typedRoutes: false },
    web: { ...config.web, favicon: path.join(__dirname, "../assets/logo.png") },
  };
};
