const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

/** Kotlin for `MainActivity.onCreate`. `offset` is the line relative to `super.onCreate`. */
const INSERTIONS = [
  {
    tag: "unlit-redelivered-link",
    offset: 0,
    newSrc: `    // Android redelivers the original intent to an activity that is restored or reopened from Recents.
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent.data = null`,
  },
  {
    tag: "unlit-consumed-link",
    offset: 1,
    newSrc: `    // expo-linking now holds the link. React Native would report it again whenever JavaScript restarts.
    intent.data = null`,
  },
];

/**
 * Opens the link that launched the Android app only once. A repeated SOS link would record a craving.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: mod.modResults.contents,
        anchor: /^\s*super\.onCreate\(/,
        comment: "    //",
      }).contents;
    }
    return mod;
  });
