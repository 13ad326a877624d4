import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";

import { MAX_ZOOM, MIN_ZOOM, TOP_OF_PAGE } from "./viewport";

const ZOOM_STEP = 0.5;

interface Props {
  readonly zoom: number;
  readonly onChange: (zoom: number) => void;
}

export function ZoomSlider({ zoom, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { brand, fieldBorder } = usePalette();
  const { ref, ring } = useFocusable({
    name: t("preview.zoom"),
    onPress: () => onChange(zoom < MAX_ZOOM ? Math.floor(zoom) + 1 : TOP_OF_PAGE.zoom),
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
        minimumTrackTintColor={brand}
        maximumTrackTintColor={fieldBorder}
        thumbTintColor={brand}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 8,
    borderRadius: RADIUS.control,
  },
  slider: { flex: 1, height: TOUCH_TARGET },
});
