import { type ReactNode, useRef, useState } from "react";
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from "react-native";

import { GUTTER, RADIUS, READING_WIDTH } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { useScreenKeys } from "@/hooks/useScreenKeys";
import { NearestScroller, useScroller } from "@/hooks/useScroller";
import { revealFocus } from "@/services/keyboard/focus";

interface Props {
  /** Beside a list, which then has the arrow keys. */
  readonly isSidePanel?: boolean;
  /** Not held to a reading width. */
  readonly isFullWidth?: boolean;
  /** Only text to read: it has the focus when its screen opens. */
  readonly isDefault?: boolean;
  readonly children: ReactNode;
}

/** While it overflows it is a stop in the Tab order, so that keys can scroll it where the screen has other uses for them. */
export function ScrollArea({ isSidePanel, isFullWidth, isDefault, children }: Props): ReactNode {
  const scrollView = useRef<ScrollViewInstance>(null);
  const scroller = useScroller(() => scrollView.current);
  const [overflows, setOverflows] = useState(false);
  const { ref, ring, isFocused } = useFocusable({
    name: "scrollArea",
    kind: "scrollArea",
    disabled: !overflows && !isDefault,
    isDefault,
    repeats: true,
    onPress: () => scroller.keys.page(1),
    keys: scroller.keys,
  });
  useScreenKeys(isSidePanel ? {} : scroller.keys, "scrolling");
  const measuring = (handler: () => void) => (): void => {
    const node = scrollView.current;
    if (node) setOverflows(node.scrollHeight > node.clientHeight);
    handler();
  };
  return (
    <View ref={ref} tabIndex={-1} style={styles.frame}>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        onLayout={measuring(revealFocus)}
        onContentSizeChange={measuring(scroller.onContentChange)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isSidePanel && styles.sidePanel,
          !isFullWidth && styles.reading,
        ]}
      >
        <NearestScroller value={scroller}>{children}</NearestScroller>
      </ScrollView>
      {/* Over the content, which would otherwise scroll across it. */}
      {isFocused && <View style={[styles.ringFrame, ring]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would draw a ring of its own.
  frame: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  ringFrame: { position: "absolute", inset: 6, borderRadius: RADIUS.control, pointerEvents: "none" },
  content: { flexGrow: 1, width: "100%", alignSelf: "center", padding: GUTTER, gap: 10 },
  reading: { maxWidth: READING_WIDTH },
  // Room for a focus ring.
  sidePanel: { paddingLeft: 6 },
});
