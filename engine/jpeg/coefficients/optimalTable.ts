import { LONGEST_CODE } from "./decodingTables";

/**
 * Builds the best Huffman table for these counts (T.81, K.2), and gives it as a DHT segment holds it.
 * Each symbol's entry in `codes` becomes its code, above five bits for its length.
 */
export function buildOptimalTable(counts: Int32Array, codes: Int32Array): Uint8Array {
  const symbols: number[] = [];
  counts.forEach((count, symbol) => count > 0 && symbols.push(symbol));
  symbols.sort((a, b) => counts[b] - counts[a] || a - b);
  // One more leaf, the rarest, takes the code of all ones, which no symbol may have.
  const perLength = codesPerLength([0, ...symbols.map((symbol) => counts[symbol]).reverse()]);
  limitLengths(perLength);
  perLength[longestIn(perLength)]--;

  let code = 0;
  let index = 0;
  for (let length = 1; length <= LONGEST_CODE; length++, code *= 2) {
    for (let n = 0; n < perLength[length]; n++) codes[symbols[index++]] = (code++ << 5) | length;
  }
  return Uint8Array.from([...perLength.slice(1, LONGEST_CODE + 1), ...symbols]);
}

/** Huffman's method with two queues, which needs the leaves' weights in rising order. */
function codesPerLength(leaves: readonly number[]): number[] {
  const weights = [...leaves];
  const parents: number[] = [];
  let leaf = 0;
  let branch = leaves.length;
  const takeLightest = (): number => {
    const node = leaf < leaves.length && !(weights[branch] < weights[leaf]) ? leaf++ : branch++;
    parents[node] = weights.length;
    return weights[node];
  };
  while (weights.length < 2 * leaves.length - 1) weights.push(takeLightest() + takeLightest());

  const depths = weights.map(() => 0);
  const perLength = new Array<number>(leaves.length + LONGEST_CODE).fill(0);
  for (let node = weights.length - 2; node >= 0; node--) {
    depths[node] = depths[parents[node]] + 1;
    if (node < leaves.length) perLength[depths[node]]++;
  }
  return perLength;
}

/** T.81, figure K.3. */
function limitLengths(perLength: number[]): void {
  for (let length = perLength.length - 1; length > LONGEST_CODE; length--) {
    while (perLength[length] > 0) {
      const shorter = longestIn(perLength.slice(0, length - 1));
      perLength[length] -= 2;
      perLength[length - 1]++;
      perLength[shorter + 1] += 2;
      perLength[shorter]--;
    }
  }
}

function longestIn(perLength: readonly number[]): number {
  return perLength.map((count) => count > 0).lastIndexOf(true);
}
