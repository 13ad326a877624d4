const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainActivity,
} = require("expo/config-plugins");

/**
 * Changes that React Native follows in place, or that mean nothing to the app. Each would otherwise recreate the
 * activity. Display size ("density") still does: React Native does not rescale the views that it has made.
 */
const HANDLED_CHANGES = [
  "keyboard",
  "keyboardHidden",
  "navigation",
  "fontScale",
  "fontWeightAdjustment",
  "colorMode",
  "touchscreen",
  "mcc",
  "mnc",
];

/** Expo's activity hides the saved state from every library, so only it can tell a restore from a new share. */
const FORGET_OLD_SHARE =
  "    if (savedInstanceState != null) intent.removeExtra(android.content.Intent.EXTRA_STREAM)";

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withHandledChanges = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = activity["android:configChanges"]?.split("|") ?? [];
    activity["android:configChanges"] = [...new Set([...handled, ...HANDLED_CHANGES])].join("|");
    return mod;
  });

/** After the process has died, Android restores the activity with the share that once launched it.
 * @type {import("expo/config-plugins").ConfigPlugin} */
const withoutReplayedShare = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      tag: "forget-old-share",
      anchor: /override fun onCreate\(savedInstanceState/,
      newSrc: FORGET_OLD_SHARE,
      offset: 1,
      comment: "//",
    }).contents;
    return mod;
  });

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withoutReplayedShare(withHandledChanges(config));
