const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require("expo/config-plugins");
const { join } = require("node:path");

const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];
const EXCLUDE_ALL = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };

/** From Android 12, `allowBackup="false"` no longer stops the copy to a new phone. */
const EXTRACTION_RULES = {
  "data-extraction-rules": { "cloud-backup": EXCLUDE_ALL, "device-transfer": EXCLUDE_ALL },
};

/** Development builds need the network for Metro. Tips go through the Play Store's app, which has its own. */
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      "xmlns:android": "http://schemas.android.com/apk/res/android",
      "xmlns:tools": "http://schemas.android.com/tools",
    },
    "uses-permission": { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
  },
};

/** From Android 11 an app adds pictures without any permission. */
const WRITE_STORAGE = {
  "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
  "android:maxSdkVersion": "29",
  "tools:replace": "android:maxSdkVersion",
};

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withMainManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$;
    application["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    const { manifest } = mod.modResults;
    const others = manifest["uses-permission"]?.filter(
      ({ $ }) => $["android:name"] !== WRITE_STORAGE["android:name"],
    );
    manifest["uses-permission"] = [...(others ?? []), { $: WRITE_STORAGE }];
    return mod;
  });

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withXmlFiles = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, "app/src");
      await XML.writeXMLAsync({
        path: join(sources, "main/res/xml/data_extraction_rules.xml"),
        xml: EXTRACTION_RULES,
      });
      await XML.writeXMLAsync({ path: join(sources, "release/AndroidManifest.xml"), xml: RELEASE_MANIFEST });
      return mod;
    },
  ]);

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withXmlFiles(withMainManifest(config));
