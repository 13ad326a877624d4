import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { sandboxUri } from "@/services/platform/phone/sandbox";
import type { PdfPageProps } from "@/services/platform/types";

/** As patched. */
type Viewer = PdfRef & { setViewport(zoom: number, x: number, y: number): void };

const FIT_WIDTH = 0;
/** Wide enough never to overrule a viewport. */
const SCALES = { minScale: 0.1, maxScale: 10 };

/** Any change of a prop reloads the document, so none ever changes: the viewport goes as a command. */
export function PdfPage({ path, viewport, label, onLoad, onError }: PdfPageProps): ReactElement {
  const viewer = useRef<Viewer>(null);
  // Android loads it again after another screen has covered it.
  const [loadCount, setLoadCount] = useState(0);
  const { zoom, x, y } = viewport;
  useEffect(() => {
    if (loadCount > 0) viewer.current?.setViewport(zoom, x, y);
  }, [loadCount, zoom, x, y]);
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label} style={styles.frame}>
      <Pdf
        ref={viewer}
        source={{ uri: sandboxUri(path) }}
        style={styles.viewer}
        fitPolicy={FIT_WIDTH}
        {...SCALES}
        spacing={0}
        renderActivityIndicator={() => <View />}
        onLoadComplete={(_pageCount, _path, size) => {
          setLoadCount((count) => count + 1);
          onLoad(size.height / size.width);
        }}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The viewer gets no touch, so it moves only with the other pane, and a link in a stranger's PDF leads nowhere.
  frame: { ...StyleSheet.absoluteFill, pointerEvents: "box-only" },
  viewer: { ...StyleSheet.absoluteFill, backgroundColor: "transparent" },
});
