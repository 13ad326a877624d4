import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Badge } from "@/components/base/Badge";
import { ZOOM_KEY_CAPS } from "@/components/keyboard/KeyHint";
import { RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";
import { useKeyboard, usesKeys } from "@/services/keyboard/state";

import { MAX_ZOOM, MIN_ZOOM, ZOOM_STEP } from "./viewport";

interface Props {
  readonly zoom: number;
  readonly onChange: (zoom: number) => void;
  /** Return and Space. */
  readonly onPress: () => void;
  readonly onTouch: () => void;
}

export function ZoomSlider({ zoom, onChange, onPress, onTouch }: Props): ReactNode {
  const { t } = useTranslation();
  const { brand, fieldBorder } = usePalette();
  const showsKeys = useKeyboard(usesKeys);
  const { ref, ring } = useFocusable({
    name: t("preview.zoom"),
    onPress,
    keys: { horizontal: (direction) => onChange(zoom + direction * ZOOM_STEP) },
  });
  return (
    <View ref={ref} collapsable={false} tabIndex={-1} style={[styles.row, ring]}>
      <AppText type="label">{t("preview.zoom")}</AppText>
      <Slider
        aria-label={t("preview.zoom")}
        aria-valuemin={MIN_ZOOM}
        aria-valuemax={MAX_ZOOM}
        aria-valuenow={zoom}
        minimumValue={MIN_ZOOM}
        maximumValue={MAX_ZOOM}
        tapToSeek
        // In a browser, a press is dropped if it moves the focus from the scrolling area to anything else.
        tabIndex={-1}
        step={ZOOM_STEP}
        value={zoom}
        onValueChange={onChange}
        onSlidingComplete={onTouch}
        minimumTrackTintColor={brand}
        maximumTrackTintColor={fieldBorder}
        thumbTintColor={brand}
        style={styles.slider}
      />
      {showsKeys && ZOOM_KEY_CAPS.map((cap) => <Badge key={cap} text={cap} tone="brand" />)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  slider: { flex: 1, height: TOUCH_TARGET },
});
