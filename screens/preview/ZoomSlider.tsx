import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { RADIUS, TOUCH_TARGET } from "@/constants/theme";
import { useFocusable } from "@/hooks/useFocusable";
import { usePalette } from "@/hooks/usePalette";

const LEAST_ZOOM = 1;
const MOST_ZOOM = 5;
const ZOOM_STEP = 0.5;

interface Props {
  readonly zoom: number;
  readonly onChange: (zoom: number) => void;
}

export function ZoomSlider({ zoom, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { brand, fieldBorder } = usePalette();
  const { ref, ring } = useFocusable({
    onPress: () => onChange(zoom < MOST_ZOOM ? Math.floor(zoom) + 1 : LEAST_ZOOM),
    onAdjust: (direction) =>
      onChange(Math.max(LEAST_ZOOM, Math.min(MOST_ZOOM, zoom + direction * ZOOM_STEP))),
  });
  return (
    <View ref={ref} collapsable={false} tabIndex={-1} style={[styles.row, ring]}>
      <AppText type="label">{t("preview.zoom")}</AppText>
      <Slider
        aria-label={t("preview.zoom")}
        aria-valuemin={LEAST_ZOOM}
        aria-valuemax={MOST_ZOOM}
        aria-valuenow={zoom}
        minimumValue={LEAST_ZOOM}
        maximumValue={MOST_ZOOM}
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
