const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** History lives in AsyncStorage, which Android caps at 6 MB. @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((line) => line.type !== "property" || line.key !== KEY);
    mod.modResults = [...others, { type: "property", key: KEY, value: "100" }];
    return mod;
  });
