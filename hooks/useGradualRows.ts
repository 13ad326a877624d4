import { useEffect, useMemo, useState } from "react";

const ROWS_PER_FRAME = 2;
/** More than a tablet shows. The list draws the rest only as they scroll into view. */
const SCREENFUL = 15;

/** Lets a list's first rows in a few a frame, since drawing a screenful at once freezes an interpreter. */
export function useGradualRows<Row>(rows: readonly Row[]): readonly Row[] {
  // The first frame also draws the rest of the screen.
  const [count, setCount] = useState(1);
  const isHolding = count < Math.min(rows.length, SCREENFUL);
  useEffect(() => {
    if (!isHolding) return undefined;
    const frame = requestAnimationFrame(() => setCount(count + ROWS_PER_FRAME));
    return () => cancelAnimationFrame(frame);
  }, [count, isHolding]);
  return useMemo(() => (isHolding ? rows.slice(0, count) : rows), [count, isHolding, rows]);
}
