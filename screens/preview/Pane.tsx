import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";

import { AppText } from "@/components/base/AppText";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { ExtractedPage, type Side } from "./ExtractedPage";
import type { SharedView } from "./useViewport";

interface Props {
  readonly side: Side;
  readonly page: number;
  readonly view: SharedView;
  readonly onTouch: () => void;
}

export function Pane({ side, page, view, onTouch }: Props): ReactNode {
  const { viewer, border } = usePalette();
  const { width, height } = view.shapes;
  const drag = usePanGesture({
    testID: `drag ${side.title}`,
    runOnJS: true,
    averageTouches: true,
    enableTrackpadTwoFingerGesture: true,
    onBegin: onTouch,
    onUpdate: ({ changeX, changeY }) => view.pan({ x: -changeX / width, y: -changeY / height }),
  });
  const pinch = usePinchGesture({
    testID: `pinch ${side.title}`,
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      view.zoom((zoom) => zoom * scaleChange, { x: focalX / width - 0.5, y: focalY / height - 0.5 }),
  });
  return (
    <View style={styles.pane}>
      <GestureDetector gesture={useSimultaneousGestures(drag, pinch)}>
        <View
          testID="pane"
          onLayout={({ nativeEvent: { layout } }) => {
            // A covered screen has no size in a browser.
            if (layout.width > 0) view.measure({ width: layout.width, height: layout.height });
          }}
          style={[styles.frame, { backgroundColor: viewer, outlineColor: border }]}
        >
          <ExtractedPage side={side} page={page} view={view} />
        </View>
      </GestureDetector>
      <View style={[styles.title, { backgroundColor: viewer }]}>
        <AppText type="badge" colour="onColour">
          {side.title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // On the page's corner, since a small phone has no line to spare.
  title: {
    position: "absolute",
    top: 6,
    left: 6,
    borderRadius: RADIUS.badge,
    paddingHorizontal: 8,
    paddingVertical: 3,
    pointerEvents: "none",
  },
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
    outlineWidth: 1,
    outlineStyle: "solid",
  },
});
