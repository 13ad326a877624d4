import { useRoute } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from "react";
import type { ViewInstance } from "react-native";

import { focus, focusDefault, markFocus } from "@/services/keyboard/focus";
import type { Focusable } from "@/services/keyboard/focusOrder";
import type { Direction } from "@/services/keyboard/keys";
import { sayWhyNot } from "@/services/keyboard/offers";
import { selectRow, useKeyboard } from "@/services/keyboard/state";
import { announce } from "@/services/ui/overlays";

import { useFocusable } from "./useFocusable";
import { useLatest } from "./useLatest";
import { useScreenKeys } from "./useScreenKeys";
import type { Measurable, Scroller } from "./useScroller";

export interface RowKeys<Row> {
  readonly rows: readonly Row[];
  /** Where the rows change often, keep this and `renderRow` the same, or every row is drawn again. */
  readonly idOf: (row: Row) => string;
  /** What a screen reader says when a key selects a row. */
  readonly nameOf: (row: Row) => string;
  /** What Return does on a row. */
  readonly openerOf?: (row: Row) => (() => void) | undefined;
  /** Delete. It must ask first, or say what it removed or why it did not. */
  readonly onRemove: (row: Row) => void;
}

interface RowFocus {
  /** For an empty view before the rows: their place in the Tab order, which recycled rows cannot hold. */
  readonly anchor: RefObject<ViewInstance | null>;
  readonly control: Focusable;
  /** The rows that are drawn, by id. */
  readonly rowNodes: Map<string, ViewInstance>;
  /** For a row that is tapped. It scrolls nothing. */
  focusRow(id: string): void;
}

/** Makes a list one stop in the Tab order, with the focus on one of its rows. */
export function useRowFocus<Row>(
  { rows, idOf, nameOf, openerOf, onRemove }: RowKeys<Row>,
  list: RefObject<FlashListRef<Row> | null>,
  scroller: Scroller,
): RowFocus {
  const routeKey = useRoute().key;
  const [rowNodes] = useState(() => new Map<string, ViewInstance>());
  /** Where the focus comes back in, and whose place the next row takes after a removal. */
  const lastIndex = useRef(0);

  // Read afresh, since a held arrow can repeat faster than the list is drawn.
  const selectedId = (): string | undefined => useKeyboard.getState().selection[routeKey];
  const selectedIndex = (): number => rows.findIndex((row) => idOf(row) === selectedId());
  const selectedNode = (): ViewInstance | undefined => rowNodes.get(selectedId() ?? "");
  const withSelected = (act: (row: Row) => void) => (): void => {
    if (selectedIndex() >= 0) act(rows[selectedIndex()]);
  };
  const open = (row: Row): void => {
    const opener = openerOf?.(row);
    if (opener) opener();
    else sayWhyNot("rowDoesNotOpen");
  };
  const select = (index: number): void => {
    lastIndex.current = Math.max(0, Math.min(rows.length - 1, index));
    const row = rows[lastIndex.current];
    selectRow(routeKey, row && idOf(row));
    if (row) announce(nameOf(row));
  };

  /** Of the selected row, until it is drawn. */
  const estimatedPlace = (): Measurable | undefined => {
    const layout = list.current?.getLayout(selectedIndex());
    if (!layout || !ref.current) return undefined;
    const top = ref.current.getBoundingClientRect().bottom + layout.y;
    return { getBoundingClientRect: () => ({ top, bottom: top + layout.height }) };
  };

  const { ref, control } = useFocusable({
    name: "list",
    kind: "list",
    disabled: rows.length === 0,
    keys: { press: withSelected(open), remove: withSelected(onRemove) },
    onFocus: () => selectedIndex() < 0 && select(lastIndex.current),
    isInView: (scrolledBy) => scroller.shows(selectedNode(), scrolledBy),
    reveal: () => scroller.reveal(selectedNode() ?? estimatedPlace()),
  });

  useLayoutEffect(() => {
    if (selectedIndex() >= 0) lastIndex.current = selectedIndex();
    else if (selectedId() !== undefined) {
      select(lastIndex.current);
      control.traits().reveal();
    }
  });

  const goTo = (index: number): void => {
    select(index);
    focus(control);
  };
  const moveBy = (count: number): void => {
    const from = selectedIndex();
    goTo(from >= 0 ? from + count : count > 0 ? 0 : rows.length - 1);
  };
  const step = (direction: Direction, isRepeat: boolean): void => {
    const from = selectedIndex();
    // A held key has run off the end, and must not come in again at the other.
    if (from < 0 && isRepeat) return;
    if (from < 0 || rows[from + direction]) return moveBy(direction);
    // Past either end the focus leaves for the main action, which is how ⌘S gets back to sharing all.
    scroller.keys.edge(direction);
    focusDefault();
  };
  const rowsInView = (): number => [...rowNodes.values()].filter((node) => scroller.shows(node)).length;
  useScreenKeys(
    rows.length === 0
      ? scroller.keys
      : {
          vertical: step,
          page: (direction) => moveBy(direction * Math.max(1, rowsInView())),
          edge: (direction) => goTo(direction * Infinity),
        },
  );
  const selectById = useLatest((id: string) => select(rows.findIndex((row) => idOf(row) === id)));
  const focusRow = useCallback(
    (id: string) => {
      selectById.current(id);
      markFocus(control);
    },
    [control, selectById],
  );
  return { anchor: ref, control, rowNodes, focusRow };
}
