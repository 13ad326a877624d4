import * as fs from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, XML } from "expo/config-plugins";

import { dependencies } from "../../package.json";
import { allOf, filesIn, PROJECT, runTool, temporaryFolder, textOf } from "./expo";

const LANGUAGES = ["en", "es", "fr", "de", "pt-BR", "it"];
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const IOS_APP = "ios/PdfImageCompressor";

const copy = temporaryFolder();
const generated = () =>
  [MANIFEST, `${IOS_APP}/AppDelegate.swift`, `${IOS_APP}/Info.plist`].map((path) => textOf(copy, path));
const xml = (path) => XML.readXMLAsync({ path: join(copy, path) });
const propertyList = (name) => (plist.default ?? plist).parse(textOf(copy, IOS_APP, name));
let firstRun;

beforeAll(async () => {
  for (const path of ["app.json", "package.json", "assets", "locales/native", "modules", "plugins"]) {
    fs.cpSync(join(PROJECT, path), join(copy, path), { recursive: true });
  }
  fs.symlinkSync(join(PROJECT, "node_modules"), join(copy, "node_modules"));
  await runTool("expo", ["prebuild", "--no-install"], copy);
  firstRun = generated();
  await runTool("expo", ["prebuild", "--no-install", "--no-clean"], copy);
}, 120_000);

it("adds no line twice when it runs over its own output", () => {
  const [manifest, appDelegate, info] = generated();
  const linesOf = (text) =>
    text
      .split("\n")
      .map((line) => line.trim())
      .sort();
  expect(appDelegate).toBe(firstRun[1]);
  expect(linesOf(info)).toEqual(linesOf(firstRun[2]));
  expect(allOf(/(<uses-permission.*|configChanges="[^"]*")/g, manifest).sort()).toEqual(
    allOf(/(<uses-permission.*|configChanges="[^"]*")/g, firstRun[0]).sort(),
  );
});

describe("the Android project", () => {
  it("keeps only the permissions that the app needs, of all that its libraries ask for", async () => {
    const libraries = Object.keys(dependencies).map((name) =>
      join(PROJECT, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    );
    const ours = [MANIFEST, "android/app/src/release/AndroidManifest.xml"].map((path) => join(copy, path));
    const tags = [...libraries.filter(fs.existsSync), ...ours].flatMap((path) =>
      allOf(/(<uses-permission[^>]*)/g, textOf(path)),
    );
    const nameOf = (tag) => /android\.permission\.(\w+)/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const kept = [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
    expect(kept.sort()).toEqual(["ACCESS_NETWORK_STATE", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
    expect(textOf(copy, MANIFEST)).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="29"/);
  });

  it("leaves development builds their network", () => {
    expect(textOf(copy, MANIFEST)).toContain('<uses-permission android:name="android.permission.INTERNET"/>');
  });

  it("keeps the app's data out of backups and of the copy to a new phone", async () => {
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(await xml(MANIFEST)).$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    const rules = (await xml("android/app/src/main/res/xml/data_extraction_rules.xml"))[
      "data-extraction-rules"
    ];
    for (const kind of ["cloud-backup", "device-transfer"]) {
      const domains = rules[kind][0].exclude.map(({ $ }) => $.domain);
      expect(domains).toEqual(expect.arrayContaining(["root", "file", "database", "sharedpref"]));
    }
  });

  it("rotates, and does not restart for a keyboard, a font size or bold text", async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await xml(MANIFEST)).$;
    expect(activity["android:screenOrientation"]).toBe("unspecified");
    expect(activity["android:configChanges"].split("|")).toEqual(
      expect.arrayContaining([
        "keyboard",
        "keyboardHidden",
        "navigation",
        "orientation",
        "fontScale",
        "fontWeightAdjustment",
      ]),
    );
  });

  it("forgets its old share when it is restored, before any library reads it", () => {
    const [activity] = filesIn(join(copy, "android/app/src/main"), /MainActivity\.kt$/).map((path) =>
      textOf(path),
    );
    expect(allOf(/(if \(savedInstanceState != null\).*|super\.onCreate.*)/g, activity)).toEqual([
      expect.stringMatching(/intent\.removeExtra\(.*EXTRA_STREAM\)/),
      "super.onCreate(null)",
    ]);
  });

  it.each(["SEND", "SEND_MULTIPLE"])("takes pictures and PDFs through %s", async (action) => {
    const filters = AndroidConfig.Manifest.getMainActivityOrThrow(await xml(MANIFEST))["intent-filter"];
    const filter = filters.find(
      (each) => each.action[0].$["android:name"] === `android.intent.action.${action}`,
    );
    expect(filter.data.map(({ $ }) => $["android:mimeType"])).toEqual(["image/*", "application/pdf"]);
  });

  it("gives History more room than AsyncStorage's default, once", () => {
    const properties = textOf(copy, "android/gradle.properties");
    expect(allOf(/^AsyncStorage_db_size_in_MB=(.*)/gm, properties)).toEqual(["100"]);
  });

  it("requires Android 8, by the property that Expo's build reads", () => {
    expect(allOf(/^android\.minSdkVersion=(.*)/gm, textOf(copy, "android/gradle.properties"))).toEqual([
      "26",
    ]);
    expect(textOf(copy, "android/settings.gradle")).toContain("useExpoVersionCatalog()");
    expect(textOf(copy, "android/app/build.gradle")).toMatch(
      /minSdk\w* (= )?rootProject\.ext\.minSdkVersion/,
    );
  });

  it("has the six languages, a monochrome icon and a dark splash", () => {
    const resources = join(copy, "android/app/src/main/res");
    expect(allOf(/android:name="(.+?)"/g, textOf(resources, "xml/locales_config.xml"))).toEqual(LANGUAGES);
    expect(textOf(resources, "mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome");
    expect(textOf(resources, "values-night/colors.xml")).toContain("splashscreen_background");
  });
});

describe("the iOS project", () => {
  it("builds the key menu from AppDelegate, through a call that the module offers", () => {
    const [, appDelegate] = generated();
    const body = /^class AppDelegate\b[^]*?^}/m.exec(appDelegate)[0];
    expect(appDelegate).toContain("internal import HardwareKeyboard");
    expect(body).toMatch(
      /override func buildMenu\(with builder: UIMenuBuilder\) {\s+super\.buildMenu\(with: builder\)\s+KeyMenu\.build\(with: builder\)/,
    );
    expect(textOf(PROJECT, "modules/hardware-keyboard/ios/KeyMenu.swift")).toContain(
      "public static func build(with builder: UIMenuBuilder)",
    );
  });

  it("runs on iPhone and iPad, in every orientation and both appearances", () => {
    const info = propertyList("Info.plist");
    expect(info).toMatchObject({ UIUserInterfaceStyle: "Automatic", UIRequiresFullScreen: false });
    expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(textOf(copy, `${IOS_APP}.xcodeproj/project.pbxproj`)).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  it("explains photo access and the camera that a library links, and nothing else, in each language", () => {
    const info = propertyList("Info.plist");
    // The development client's text is taken out of release builds by a build phase of its own.
    const keys = Object.keys(info).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
    for (const key of keys) {
      const texts = LANGUAGES.map((language) => {
        const strings = textOf(copy, IOS_APP, `Supporting/${language}.lproj/InfoPlist.strings`);
        return new RegExp(`${key}"? = "(.+)";`).exec(strings)[1];
      });
      expect([texts[0], new Set(texts).size]).toEqual([info[key], LANGUAGES.length]);
    }
  });

  it("declares no tracking or collection, and backs up no settings", () => {
    expect(propertyList("PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
    expect(propertyList("Info.plist").RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it("offers the share extension wherever there is a PDF or a picture, whatever comes with it", () => {
    const { NSExtension } = propertyList("../ShareExtension/ShareExtension-Info.plist");
    const rule = NSExtension.NSExtensionAttributes.NSExtensionActivationRule;
    expect(allOf(/UTI-CONFORMS-TO "(.+?)"/g, rule)).toEqual(["com.adobe.pdf", "public.image"]);
    expect(allOf(/@count (\S+ \w+)/g, rule)).toEqual(["> 0", "> 0"]);
  });

  it("gives the share extension the app's name and no Safari script", () => {
    const { CFBundleDisplayName, NSExtension } = propertyList("../ShareExtension/ShareExtension-Info.plist");
    expect(CFBundleDisplayName).toBe(propertyList("Info.plist").CFBundleDisplayName);
    expect(Object.keys(NSExtension.NSExtensionAttributes)).toEqual(["NSExtensionActivationRule"]);
    expect(filesIn(join(copy, "ios/ShareExtension"), /\.js$/)).toEqual([]);
    expect(textOf(copy, `${IOS_APP}.xcodeproj/project.pbxproj`)).not.toContain("Preprocessor.js");
  });

  it("has the share extension leave a failure for the app to tell", () => {
    const extension = textOf(filesIn(join(copy, "ios/ShareExtension"), /\.swift$/)[0]);
    const [, outcome] = /endsWith\("#(\w+)"\)/.exec(textOf(PROJECT, "services/platform/shareIn.ts"));
    const onFailure = /func handleViewLoad[^]*?catch {([^]*?)}/.exec(extension)[1];
    expect(allOf(/^ *(\w+\(.*)/gm, onFailure)).toEqual([`redirectToHostApp(type: .${outcome})`]);
    expect(/enum RedirectType {[^}]*/.exec(extension)[0]).toContain(`case ${outcome}`);
  });

  it("has the patched share extension, writing where the app reads", () => {
    const [extension] = filesIn(join(copy, "ios/ShareExtension"), /\.swift$/).map((path) => textOf(path));
    const reader = textOf(PROJECT, "services/platform/phone/iosShares.ts");
    expect(extension).toContain(`appendingPathComponent("${/INBOX = "(.+)"/.exec(reader)[1]}")`);
    expect(extension).toContain(`appendingPathExtension("${/UNFINISHED = "\.(.+)"/.exec(reader)[1]}")`);
    expect(extension).toMatch(/originals = \[UTType\.heic.*\n.*originals \+ \[imageContentType/);
    const [group] = propertyList("PdfImageCompressor.entitlements")["com.apple.security.application-groups"];
    expect(extension).toContain(`hostAppGroupIdentifier: String = "${group}"`);
  });
});

it("checks for no updates on either platform", () => {
  expect(propertyList("Supporting/Expo.plist").EXUpdatesEnabled).toBe(false);
  expect(textOf(copy, MANIFEST)).toContain('"expo.modules.updates.ENABLED" android:value="false"');
});
