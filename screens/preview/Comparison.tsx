import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/base/Card";
import { useIsWide } from "@/hooks/useIsWide";
import { useScreenKeys } from "@/hooks/useScreenKeys";

import type { Side } from "./ExtractedPage";
import { PageSelector } from "./PageSelector";
import { Pane } from "./Pane";
import { useViewport } from "./useViewport";
import { ZoomSlider } from "./ZoomSlider";

/** Of a pane, for one press of an arrow. */
const KEY_PAN_SHARE = 0.25;
/** Of the window. A drag on a pane does not scroll the screen, so the controls must stay in sight below them. */
const MIN_PANES_SHARE = 0.4;

interface Props {
  readonly sides: readonly Side[];
  readonly pageCount: number;
  /** More controls, beside those for the page and the zoom. */
  readonly children: ReactNode;
}

/** One page from each side, moving as one. On a narrow screen they are stacked, so that a line of print can be read. */
export function Comparison({ sides, pageCount, children }: Props): ReactNode {
  const [page, setPage] = useState(1);
  const view = useViewport();
  const { across, down } = view.overflows;
  useScreenKeys({
    horizontal: across ? (direction) => view.pan({ x: direction * KEY_PAN_SHARE, y: 0 }) : undefined,
    vertical: down ? (direction) => view.pan({ x: 0, y: direction * KEY_PAN_SHARE }) : undefined,
  });
  const layout = useIsWide() && styles.sideBySide;
  const minHeight = MIN_PANES_SHARE * useWindowDimensions().height;
  return (
    <>
      <View style={[styles.panes, layout, { minHeight }]}>
        {sides.map((side) => (
          <Pane key={side.title} side={side} page={page} view={view} />
        ))}
      </View>
      <Card style={styles.controls}>
        <View style={styles.column}>
          <PageSelector page={page} pageCount={pageCount} takesArrows={!across} onChange={setPage} />
          <ZoomSlider zoom={view.viewport.zoom} onChange={(zoom) => view.zoom(() => zoom)} />
        </View>
        <View style={styles.column}>{children}</View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, gap: 8 },
  sideBySide: { flexDirection: "row" },
  controls: { flexDirection: "row", flexWrap: "wrap", padding: 12, rowGap: 4, columnGap: 32 },
  column: { flexBasis: 280, flexGrow: 1, flexShrink: 1, gap: 8, justifyContent: "center" },
});
