const { transformSync } = require("esbuild");

// Jest's sandbox makes every global look-up slow, which matters in pixel loops; local bindings do not.
const banner = "var { Math, Date, Uint8Array } = globalThis;";

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      loader: "ts",
      format: "cjs",
      target: "node20",
      sourcemap: true,
      sourcefile,
      banner,
    }),
};
