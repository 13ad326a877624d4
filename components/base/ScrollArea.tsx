import { type ReactNode, useRef } from "react";
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from "react-native";

import { GUTTER, READING_WIDTH } from "@/constants/theme";
import { Reveal, useReveal } from "@/hooks/useReveal";
import { useScreenKeys } from "@/hooks/useScreenKeys";

const ARROW_SCROLL_DISTANCE = 80;

interface Props {
  /** Beside a list, which then has the arrow keys. */
  readonly isSidePanel?: boolean;
  /** Not held to a reading width. */
  readonly isFullWidth?: boolean;
  readonly children: ReactNode;
}

export function ScrollArea({ isSidePanel, isFullWidth, children }: Props): ReactNode {
  const scroller = useRef<ScrollViewInstance>(null);
  const { frame, onScroll, scrollBy, reveal } = useReveal((y) =>
    scroller.current?.scrollTo({ y, animated: false }),
  );
  useScreenKeys(isSidePanel ? {} : { vertical: (direction) => scrollBy(direction * ARROW_SCROLL_DISTANCE) });
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isSidePanel && styles.sidePanel,
          !isFullWidth && styles.reading,
        ]}
      >
        <Reveal value={reveal}>{children}</Reveal>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, width: "100%", alignSelf: "center", padding: GUTTER, gap: 10 },
  reading: { maxWidth: READING_WIDTH },
  sidePanel: { paddingLeft: 0 },
});
