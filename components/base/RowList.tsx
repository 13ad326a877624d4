import { FlashList, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useContext,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from "react";
import { StyleSheet, View, type ViewInstance, type ViewProps } from "react-native";

import { GUTTER, RADIUS } from "@/constants/theme";
import { NearestList, NearestRow, useFocusRing } from "@/hooks/useFocusable";
import { useGradualRows } from "@/hooks/useGradualRows";
import { useLatest } from "@/hooks/useLatest";
import { type RowKeys, useRowFocus } from "@/hooks/useRowFocus";
import { Reachable } from "@/hooks/useScreenKeys";
import { NearestScroller, type ScrollNode, useScroller } from "@/hooks/useScroller";
import { useSelectedRowId } from "@/hooks/useSelectedRowId";
import { focusFrom, revealFocus, useFocus } from "@/services/keyboard/focus";
import type { Focusable, FocusNode } from "@/services/keyboard/focusOrder";
import { usesKeys } from "@/services/keyboard/state";

export interface RowListHandle {
  /** Scrolls to the footer. While keys are in use, the focus goes there too. */
  showFooter(): void;
}

export interface RowListProps<Row> extends RowKeys<Row> {
  readonly ref?: Ref<RowListHandle>;
  readonly renderRow: (row: Row) => ReactNode;
  readonly header?: ReactElement;
  readonly footer?: ReactElement;
}

/** A recycling list whose rows the keys move through. */
export function RowList<Row>(props: RowListProps<Row>): ReactNode {
  const { ref, rows, idOf, renderRow, header, footer } = props;
  const list = useRef<FlashListRef<Row>>(null);
  const scroller = useScroller(() => list.current?.getNativeScrollRef() as ScrollNode | null | undefined);
  const { anchor, control, rowNodes, focusRow } = useRowFocus(props, list, scroller);
  const footerFrame = useRef<ViewInstance>(null);
  useImperativeHandle(ref, () => ({
    showFooter() {
      scroller.reveal(footerFrame.current);
      if (footerFrame.current && usesKeys()) focusFrom(footerFrame.current);
    },
  }));
  const shownRows = useGradualRows(rows);
  const renderItem = useCallback(
    ({ item }: { readonly item: Row }) => (
      <RowFrame id={idOf(item)} list={control} rowNodes={rowNodes} focusRow={focusRow}>
        {renderRow(item)}
      </RowFrame>
    ),
    [control, focusRow, idOf, renderRow, rowNodes],
  );

  return (
    <View onLayout={revealFocus} style={styles.frame}>
      <NearestScroller value={scroller}>
        <FlashList
          ref={list}
          tabIndex={0}
          data={shownRows}
          keyExtractor={idOf}
          renderItem={renderItem}
          CellRendererComponent={Cell}
          ListHeaderComponent={
            <>
              {header}
              <View ref={anchor} />
            </>
          }
          ListHeaderComponentStyle={header && styles.header}
          ListFooterComponent={footer && <View ref={footerFrame}>{footer}</View>}
          onContentSizeChange={scroller.onContentChange}
          onCommitLayoutEffect={scroller.onContentChange}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      </NearestScroller>
    </View>
  );
}

/** A browser reports a layout late, to the handler of that time, and FlashList throws if the row's index has gone. */
function Cell({ onLayout, ...view }: ViewProps): ReactNode {
  const latest = useLatest(onLayout);
  return <View {...view} onLayout={(event) => latest.current?.(event)} />;
}

interface FrameProps {
  readonly id: string;
  readonly list: Focusable;
  readonly rowNodes: Map<string, ViewInstance>;
  readonly focusRow: (id: string) => void;
  readonly children: ReactNode;
}

/** Tab visits only the selected row's buttons, so that a long list is not in its way. */
function RowFrame({ id, list, rowNodes, focusRow, children }: FrameProps): ReactNode {
  const ref = useRef<ViewInstance>(null);
  const isSelected = useSelectedRowId() === id;
  const isFocused = useFocus(({ focused }) => isSelected && focused === list);
  const isReachable = useContext(Reachable) && isSelected;
  useLayoutEffect(() => {
    if (ref.current) rowNodes.set(id, ref.current);
    return () => void rowNodes.delete(id);
  }, [id, rowNodes]);
  useLayoutEffect(() => {
    if (isFocused) (ref.current as FocusNode | null)?.focus({ preventScroll: true });
  }, [isFocused]);
  const takeFocus = useCallback(() => focusRow(id), [focusRow, id]);
  return (
    <View
      ref={ref}
      tabIndex={-1}
      testID={isSelected ? "selected-row" : undefined}
      style={[styles.row, useFocusRing(isFocused)]}
    >
      <NearestList value={list}>
        <NearestRow value={takeFocus}>
          <Reachable value={isReachable}>{children}</Reachable>
        </NearestRow>
      </NearestList>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { padding: GUTTER },
  header: { marginBottom: 10 },
  row: { marginBottom: 8, borderRadius: RADIUS.card },
});
