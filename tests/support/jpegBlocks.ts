/** A plain baseline writer, for pictures whose coefficients, sampling and restarts a test chooses. */
const sizeOf = (value) => 32 - Math.clz32(Math.abs(value));
const binary = (value, length) => (length > 0 ? value.toString(2).padStart(length, "0") : "");
const extraBits = (value) => binary(value < 0 ? value + 2 ** sizeOf(value) - 1 : value, sizeOf(value));
const segment = (marker, body) => [0xff, marker, (body.length + 2) >> 8, (body.length + 2) & 0xff, ...body];
const range = (length) => Array.from({ length }, (_, index) => index);

const DC_SYMBOLS = range(12);
const AC_SYMBOLS = range(256).filter(
  (symbol) => symbol === 0 || symbol === 0xf0 || ((symbol & 15) > 0 && (symbol & 15) <= 10),
);

function blockBits(block, prediction, codeLength) {
  const code = (symbol) => binary(AC_SYMBOLS.indexOf(symbol), codeLength);
  let bits = binary(sizeOf(block[0] - prediction), codeLength) + extraBits(block[0] - prediction);
  let previous = 0;
  for (let index = 1; index < block.length; index++) {
    if (!block[index]) continue;
    const zeros = index - previous - 1;
    bits +=
      code(0xf0).repeat(zeros >> 4) +
      code(((zeros & 15) << 4) | sizeOf(block[index])) +
      extraBits(block[index]);
    previous = index;
  }
  return previous === 63 ? bits : bits + code(0);
}

function packed(bits) {
  const bytes = bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, "1"), 2));
  return Buffer.from(bytes.flatMap((byte) => (byte === 0xff ? [byte, 0] : [byte])));
}

/**
 * `sampling` has an [across, down] for each channel. `blockAt(channel, x, y)` gives a block's coefficients in zigzag
 * order. Every Huffman code is `codeLength` bits long, and every quantisation step is `step`.
 */
export function codedJpeg({
  width,
  height,
  sampling,
  blockAt,
  restartInterval = 0,
  codeLength = 8,
  step = 4,
}) {
  const [mcusWide, mcusHigh] = [width, height].map((side, axis) => Math.ceil(side / 8 / sampling[0][axis]));
  const intervals = [];
  let predictions;
  for (let mcu = 0; mcu < mcusWide * mcusHigh; mcu++) {
    if (mcu % (restartInterval || Infinity) === 0) {
      intervals.push("");
      predictions = sampling.map(() => 0);
    }
    sampling.forEach(([across, down], channel) => {
      for (const index of range(across * down)) {
        const x = (mcu % mcusWide) * across + (index % across);
        const block = blockAt(channel, x, Math.floor(mcu / mcusWide) * down + Math.floor(index / across));
        intervals[intervals.length - 1] += blockBits(block, predictions[channel], codeLength);
        predictions[channel] = block[0];
      }
    });
  }
  const table = (symbols) => [
    ...range(16).map((index) => (index + 1 === codeLength ? symbols.length : 0)),
    ...symbols,
  ];
  const channels = sampling.flatMap(([across, down], channel) => [channel + 1, (across << 4) | down, 0]);
  const header = [
    [0xff, 0xd8],
    segment(0xdb, [0, ...range(64).fill(step)]),
    segment(0xc0, [8, height >> 8, height & 0xff, width >> 8, width & 0xff, sampling.length, ...channels]),
    segment(0xc4, [0, ...table(DC_SYMBOLS), 0x10, ...table(AC_SYMBOLS)]),
    segment(0xdd, [restartInterval >> 8, restartInterval & 0xff]),
    segment(0xda, [sampling.length, ...sampling.flatMap((_, channel) => [channel + 1, 0]), 0, 63, 0]),
  ];
  const markerAfter = (index) => Buffer.of(0xff, index + 1 < intervals.length ? 0xd0 + (index % 8) : 0xd9);
  return Buffer.concat([
    Buffer.from(header.flat()),
    ...intervals.flatMap((bits, index) => [packed(bits), markerAfter(index)]),
  ]);
}
