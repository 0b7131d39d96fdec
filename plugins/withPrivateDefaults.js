const path = require("node:path");
const {
  AndroidConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

/** Removed from the release variant only, because a debug build needs INTERNET to reach Metro. */
const RELEASE_BLOCKED_PERMISSIONS = [
  "android.permission.INTERNET",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const manifestPath = path.join(mod.modRequest.platformProjectRoot, "app/src/release/AndroidManifest.xml");
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, {
        manifest: {
          $: {
            "xmlns:android": "http://schemas.android.com/apk/res/android",
            "xmlns:tools": "http://schemas.android.com/tools",
          },
          "uses-permission": RELEASE_BLOCKED_PERMISSIONS.map((name) => ({
            $: { "android:name": name, "tools:node": "remove" },
          })),
        },
      });
      return mod;
    },
  ]);

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withoutLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withReleaseManifest, withoutPushEntitlement, withoutLiveActivities]);
