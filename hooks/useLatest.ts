import { useLayoutEffect, useRef } from "react";

/** Lets a long-lived listener see this render's value. */
export function useLatest<T>(value: T): { readonly current: T } {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
