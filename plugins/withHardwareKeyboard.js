const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

const BUILD_MENU = `  override func buildMenu(with builder: UIMenuBuilder) {
    super.buildMenu(with: builder)
    KeyMenu.build(with: builder)
  }
`;

/** Adds lines after the anchor's, once. Throws when the anchor is missing.
 * @param {string} src @param {string} tag @param {RegExp} anchor @param {string} newSrc @returns {string} */
function insertAfter(src, tag, anchor, newSrc) {
  return CodeGenerator.mergeContents({ src, tag, anchor, newSrc, offset: 1, comment: "//" }).contents;
}

/** Expo passes `buildMenu` to no module, so AppDelegate has to. @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    const imported = insertAfter(
      contents,
      "key-menu-import",
      /^import React$/,
      "internal import HardwareKeyboard",
    );
    mod.modResults.contents = insertAfter(
      imported,
      "key-menu-build",
      /^class AppDelegate\b.*\{$/,
      BUILD_MENU,
    );
    return mod;
  });
