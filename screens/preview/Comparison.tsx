import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Card } from "@/components/base/Card";
import { Notice } from "@/components/base/Notice";
import { RADIUS } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { useIsWide } from "@/hooks/useIsWide";
import { useScreenKeys } from "@/hooks/useScreenKeys";
import { focus, useFocus } from "@/services/keyboard/focus";

import type { Side } from "./ExtractedPage";
import { PageSelector } from "./PageSelector";
import { Pane } from "./Pane";
import { useViewport } from "./useViewport";
import { nextWholeZoom, ZOOM_STEP } from "./viewport";
import { ZoomSlider } from "./ZoomSlider";

/** Of a pane, for one press of an arrow. */
const KEY_PAN_SHARE = 0.25;
/** The least height of the panes. A drag on one does not scroll the screen, so the controls must show below them. */
const MIN_PANES = { shareOfWindow: 0.45, points: 300 };

interface Props {
  readonly sides: readonly Side[];
  readonly pageCount: number;
}

/** One page from each side, moving as one. On a narrow screen they are stacked, so that a line of print can be read. */
export function Comparison({ sides, pageCount }: Props): ReactNode {
  const { t } = useTranslation();
  const [page, setPage] = useState(1);
  const view = useViewport();
  const { across, down } = view.overflows;
  const { ref, control, ring, onTap } = useFocusable({
    name: "panes",
    isDefault: true,
    repeats: true,
    onPress: () => view.zoom(nextWholeZoom),
  });
  const zoomByKey = (to: (zoom: number) => number): void => {
    view.zoom(to);
    // The arrows are for panning next, so the focus leaves a control that would keep them.
    if (useFocus.getState().focused?.traits().keys?.horizontal) focus(control);
  };
  useScreenKeys({
    horizontal: across ? (direction) => view.pan({ x: direction * KEY_PAN_SHARE, y: 0 }) : undefined,
    vertical: down ? (direction) => view.pan({ x: 0, y: direction * KEY_PAN_SHARE }) : undefined,
    zoom: (direction) => zoomByKey((zoom) => zoom + direction * ZOOM_STEP),
  });
  const minHeight = Math.min(MIN_PANES.points, MIN_PANES.shareOfWindow * useWindowDimensions().height);
  return (
    <>
      <View
        ref={ref}
        collapsable={false}
        tabIndex={-1}
        style={[styles.panes, useIsWide() && styles.sideBySide, { minHeight }, ring]}
      >
        {sides.map((side) => (
          <Pane key={side.title} side={side} page={page} view={view} onTouch={onTap} />
        ))}
      </View>
      <Card style={styles.card}>
        <View style={styles.columns}>
          <View style={styles.column}>
            <PageSelector page={page} pageCount={pageCount} takesArrows={!across} onChange={setPage} />
          </View>
          <View style={styles.column}>
            <ZoomSlider
              zoom={view.viewport.zoom}
              onChange={(zoom) => view.zoom(() => zoom)}
              onPress={() => zoomByKey(nextWholeZoom)}
              onTouch={onTap}
            />
          </View>
        </View>
        <Notice text={t("controls.readabilityWarning")} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, gap: 8, borderRadius: RADIUS.control },
  sideBySide: { flexDirection: "row" },
  card: { padding: 12, paddingTop: 8, gap: 4 },
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: 32 },
  column: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
});
