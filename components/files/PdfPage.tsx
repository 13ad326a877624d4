import type { ReactElement } from "react";
import { View } from "react-native";
import Pdf from "react-native-pdf";

import { sandboxUri } from "@/services/platform/phone/sandbox";
import type { PdfPageProps } from "@/services/platform/types";

const MAX_ZOOM = 5;
const FIT_WHOLE_PAGE = 2;

/** A link in a stranger's PDF must not take the person, or their address, anywhere. */
function ignoreLink(): void {}

export function PdfPage({ path, width, height, zoom, label, onError }: PdfPageProps): ReactElement {
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label}>
      {/* It works out the fit only when it loads. `singlePage` would turn panning off. */}
      <Pdf
        key={`${path} ${width} ${height}`}
        source={{ uri: sandboxUri(path) }}
        style={{ width, height, backgroundColor: "transparent" }}
        fitPolicy={FIT_WHOLE_PAGE}
        spacing={0}
        scale={zoom}
        maxScale={MAX_ZOOM}
        enableTextSelection={false}
        renderActivityIndicator={() => <View />}
        onPressLink={ignoreLink}
        onError={onError}
      />
    </View>
  );
}
