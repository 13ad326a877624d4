import { useRoute } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useCallback, useContext, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { GUTTER, RADIUS } from "@/constants/theme";
import { useFocusRing } from "@/hooks/useFocusable";
import { useGradualRows } from "@/hooks/useGradualRows";
import { Reveal, useReveal } from "@/hooks/useReveal";
import { Reachable, useScreenKeys } from "@/hooks/useScreenKeys";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { clearFocus, type Direction } from "@/services/keyboard/focus";
import { selectRow, useKeyboard } from "@/services/keyboard/state";
import { announce } from "@/services/ui/overlays";

export interface RowListProps<Row> {
  readonly rows: readonly Row[];
  /** Where the rows change often, keep this and `renderRow` the same, or every row is drawn again. */
  readonly idOf: (row: Row) => string;
  /** What a screen reader says when the arrow keys select a row. */
  readonly nameOf: (row: Row) => string;
  readonly renderRow: (row: Row) => ReactNode;
  /** Return. */
  readonly onOpen?: (row: Row) => void;
  /** Delete. */
  readonly onRemove?: (row: Row) => void;
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
}

/** A recycling list whose rows the arrow keys select. */
export function RowList<Row>(props: RowListProps<Row>): ReactNode {
  const { rows, idOf, nameOf, renderRow, onOpen, onRemove, header, footer } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const { frame, onScroll, reveal } = useReveal((offset) =>
    list.current?.scrollToOffset({ offset, animated: false }),
  );
  const shownRows = useGradualRows(rows);
  const routeKey = useRoute().key;
  const renderItem = useCallback(
    ({ item }: { readonly item: Row }) => <RowFrame id={idOf(item)}>{renderRow(item)}</RowFrame>,
    [idOf, renderRow],
  );

  // Read afresh, since a held arrow can repeat faster than the list is drawn.
  const selectedIndex = (): number =>
    rows.findIndex((row) => idOf(row) === useKeyboard.getState().selection[routeKey]);
  const move = (direction: Direction): void => {
    const from = selectedIndex();
    const index = from < 0 && direction < 0 ? rows.length - 1 : from + direction;
    clearFocus();
    // Past either end nothing is selected, which is how ⌘S gets back to sharing all.
    selectRow(routeKey, rows[index] && idOf(rows[index]));
    if (!rows[index]) return;
    announce(nameOf(rows[index]));
    void list.current?.scrollToIndex({ index, animated: false, viewPosition: 0.5 });
  };
  useScreenKeys({
    vertical: move,
    open: () => selectedIndex() >= 0 && onOpen?.(rows[selectedIndex()]),
    remove() {
      const index = selectedIndex();
      if (index < 0 || !onRemove) return;
      const neighbour = rows[index + 1] ?? rows[index - 1];
      onRemove(rows[index]);
      selectRow(routeKey, neighbour && idOf(neighbour));
    },
  });

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Reveal value={reveal}>
        <FlashList
          ref={list}
          tabIndex={0}
          data={shownRows}
          keyExtractor={idOf}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={header && styles.header}
          ListFooterComponent={footer}
          onScroll={onScroll}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </Reveal>
    </View>
  );
}

/** Tab visits only the selected row's buttons, so that a long list is not in its way. */
function RowFrame({ id, children }: { readonly id: string; readonly children: ReactNode }): ReactNode {
  const isSelected = useSelectedRowId() === id;
  const isReachable = useContext(Reachable) && isSelected;
  return (
    <View testID={isSelected ? "selected-row" : undefined} style={[styles.row, useFocusRing(isSelected)]}>
      <Reachable value={isReachable}>{children}</Reachable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { padding: GUTTER },
  header: { marginBottom: 10 },
  row: { marginBottom: 8, borderRadius: RADIUS.card },
});
