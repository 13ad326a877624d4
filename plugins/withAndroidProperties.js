const { withGradleProperties } = require("expo/config-plugins");

const PROPERTIES = {
  // History lives in AsyncStorage, which Android caps at 6 MB.
  AsyncStorage_db_size_in_MB: "100",
  // Android 8. Android 7 has no colour management, and counts bitmaps against the small Java heap.
  "android.minSdkVersion": "26",
};

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter((line) => line.type !== "property" || !(line.key in PROPERTIES));
    for (const [key, value] of Object.entries(PROPERTIES)) {
      mod.modResults.push({ type: "property", key, value });
    }
    return mod;
  });
