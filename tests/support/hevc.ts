/** A tiny H.265 encoder for tests. It stores every sample as PCM, one 32-pixel block to a slice. */
const BLOCK = 32;

const bits = (value, count) => (count === 0 ? "" : value.toString(2).padStart(count, "0"));
const golomb = (value) => bits(value + 1, 2 * (value + 1).toString(2).length - 1);
const golombs = (...values) => values.map(golomb).join("");
const aligned = (text) => text.padEnd(Math.ceil(text.length / 8) * 8, "0");
const bytesOf = (text) => Buffer.from(text.match(/.{8}/g).map((byte) => parseInt(byte, 2)));

/** Adds the header, the stop bit, and the bytes that keep start codes out (7.3.1). */
function nal(type, payload) {
  const plain = bytesOf(aligned(`${payload}1`)).toString("latin1");
  const escaped = plain.replace(/\0\0(?=[\0-\x03])/g, "\0\0\x03");
  return Buffer.concat([Buffer.from([type << 1, 1]), Buffer.from(escaped, "latin1")]);
}

const profileAndLevel = (depth) =>
  `000${bits(depth > 8 ? 2 : 1, 5)}${bits(0x20000000, 32)}1001${bits(0, 44)}${bits(186, 8)}`;

function parameterSets(width, height, depth) {
  const ordering = `1${golombs(0, 0, 0)}`;
  const vps = `000011${bits(0, 9)}1${bits(0xffff, 16)}${profileAndLevel(depth)}${ordering}${bits(0, 6)}100`;
  const size = `${golombs(0, 1, width, height)}0${golombs(depth - 8, depth - 8, 0)}`;
  const blocks = `${golombs(2, 0, 0, 3, 0, 0)}000`;
  const pcm = `1${bits(depth - 1, 4).repeat(2)}${golombs(2, 0)}1`;
  const sps = `00000001${profileAndLevel(depth)}${size}${ordering}${blocks}${pcm}100000`;
  const pps = `11${bits(0, 7)}11100011${bits(0, 10)}100`;
  return [nal(32, vps), nal(33, sps), nal(34, pps)];
}

/** Full-range BT.601, 4:2:0. */
function blockSamples(paint, left, top, depth) {
  const planes = [
    [0.299, 0.587, 0.114, 0],
    [-0.168736, -0.331264, 0.5, 128],
    [0.5, -0.418688, -0.081312, 128],
  ];
  let samples = "";
  for (const [index, [r, g, b, offset]] of planes.entries()) {
    const step = index === 0 ? 1 : 2;
    for (let y = 0; y < BLOCK; y += step) {
      for (let x = 0; x < BLOCK; x += step) {
        const [red, green, blue] = paint(left + x, top + y);
        const value = Math.round((r * red + g * green + b * blue + offset) * 2 ** (depth - 8));
        samples += bits(Math.min(2 ** depth - 1, value), depth);
      }
    }
  }
  return samples;
}

const withLength = (unit, size) => Buffer.concat([bytesOf(bits(unit.length, size * 8)), unit]);

/** Sides are multiples of 32, and `paint(x, y)` gives red, green and blue. Gives an item's bytes and its hvcC's body. */
export function encodeHevc({ width, height, paint, depth = 8, encoderName = "" }) {
  const [columns, count] = [width / BLOCK, (width * height) / BLOCK ** 2];
  const slices = Array.from({ length: count }, (_, index) => {
    const address = index === 0 ? "" : bits(index, Math.ceil(Math.log2(count)));
    const header = aligned(`${index === 0 ? 1 : 0}01${address}${golomb(2)}11`);
    const samples = blockSamples(
      paint,
      (index % columns) * BLOCK,
      Math.floor(index / columns) * BLOCK,
      depth,
    );
    // From a fresh CABAC state, 269 reads as "one partition, PCM", and 509, stop bit included, as "end of slice".
    return nal(19, `${header}${aligned(bits(269, 9))}${samples}${bits(509 >> 1, 8)}`);
  });

  const units = parameterSets(width, height, depth);
  const userData = Buffer.from(encoderName.padStart(encoderName.length + 16, "u"), "latin1");
  if (encoderName)
    units.push(nal(39, [5, userData.length, ...userData].map((byte) => bits(byte, 8)).join("")));
  const hvcC = Buffer.concat([
    bytesOf(`00000001${profileAndLevel(depth)}`),
    Buffer.from([0xf0, 0, 0xfc, 0xfd, 0xf0 + depth, 0xf0 + depth, 0, 0, 0x0f, units.length]),
    ...units.flatMap((unit) => [Buffer.from([0x80 | (unit[0] >> 1), 0, 1]), withLength(unit, 2)]),
  ]);
  return { hvcC, data: Buffer.concat(slices.map((slice) => withLength(slice, 4))) };
}
