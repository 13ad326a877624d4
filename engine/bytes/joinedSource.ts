import type { Source } from "../ports";

/** Sources end to end, as one. Reading from start to end visits each part once. */
export function joinedSource(parts: readonly Source[]): Source {
  const size = parts.reduce((sum, part) => sum + part.size, 0);
  let index = 0;
  let partStart = 0;
  return {
    size,
    async read(offset, wanted) {
      if (offset < partStart) index = partStart = 0;
      const bytes = new Uint8Array(Math.max(0, Math.min(wanted, size - offset)));
      for (let filled = 0; filled < bytes.length;) {
        while (offset + filled >= partStart + parts[index].size) partStart += parts[index++].size;
        const skipped = offset + filled - partStart;
        const count = Math.min(bytes.length - filled, parts[index].size - skipped);
        bytes.set(await parts[index].read(skipped, count), filled);
        filled += count;
      }
      return bytes;
    },
  };
}
