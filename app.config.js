const path = require("node:path");
const { version } = require("./package.json");

const APP_ID = "app.unlit";
const BRAND_COLOR = "#0B6E62";
const WIDGET_UPDATE_PERIOD_MS = 30 * 60 * 1000;

/**
 * @param {import("expo/config").ConfigContext} context
 * @returns {import("expo/config").ExpoConfig}
 */
module.exports = ({ projectRoot }) => {
  /** Paths are relative to `projectRoot`, which is dev/ for the development entry. */
  const resolvePath = (/** @type {string} */ file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  const androidWidgetDefaults = {
    minHeight: "56dp",
    targetCellHeight: 1,
    resizeMode: "horizontal",
    updatePeriodMillis: WIDGET_UPDATE_PERIOD_MS,
  };

  return {
    name: "Unlit",
    slug: "unlit",
    description: "Quit smoking one day at a time, with help for cravings and savings goals. Offline and private.",
    version,
    scheme: "quitapp",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: resolvePath("assets/icon.png"),
    web: { output: "single", themeColor: BRAND_COLOR },
    experiments: { typedRoutes: true },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        // 1C8F.1: the app shares the widget timeline with its extension through an app group.
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
            NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
          },
        ],
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      adaptiveIcon: {
        foregroundImage: resolvePath("assets/adaptive-icon.png"),
        monochromeImage: resolvePath("assets/monochrome-icon.png"),
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      // Mods run in reverse order, so the first plugin can remove what the others add.
      resolvePath("plugins/withPrivateDefaults.js"),
      resolvePath("plugins/withSingleUseLaunchLink.js"),
      // An app built with Xcode 27 launches on iOS 27 only if it uses the scene life cycle.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      ["expo-router", { sitemap: false }],
      "expo-localization",
      ["expo-notifications", { icon: resolvePath("assets/notification-icon.png"), color: BRAND_COLOR }],
      [
        "expo-splash-screen",
        {
          image: resolvePath("assets/logo.png"),
          imageWidth: 120,
          backgroundColor: "#F4F8F7",
          dark: { backgroundColor: "#0D1716" },
        },
      ],
      [
        "expo-widgets",
        {
          bundleIdentifier: `${APP_ID}.widgets`,
          groupIdentifier: `group.${APP_ID}`,
          widgets: [
            {
              name: "TodayWidget",
              displayName: "Today",
              description: "Today's count, with shortcuts to log and to get help.",
              supportedFamilies: ["systemSmall", "systemMedium"],
            },
          ],
        },
      ],
      [
        "react-native-android-widget",
        {
          widgets: [
            {
              ...androidWidgetDefaults,
              name: "SmallWidget",
              label: "Today",
              description: "The daily count and a button to log.",
              minWidth: "110dp",
              targetCellWidth: 2,
            },
            {
              ...androidWidgetDefaults,
              name: "MediumWidget",
              label: "Today and SOS",
              description: "Log, mark a smoke-free day or open SOS.",
              minWidth: "280dp",
              targetCellWidth: 4,
            },
          ],
        },
      ],
    ],
  };
};
