import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, RADIUS, READING_WIDTH, TOUCH_TARGET } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { goBack } from "@/services/ui/navigation";

import { AppText } from "./AppText";
import { IconButton } from "./Button";
import { Gradient } from "./Gradient";
import { ArrowLeftIcon } from "./icons";

interface Props {
  readonly title: string;
  /** A tab's first screen has one, and gets the gradient header. The others get a plain one with Back. */
  readonly subtitle?: string;
  /** Pinned under the content. */
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

export function Page({ title, subtitle, actions, children }: Props): ReactNode {
  const { page, card, border } = usePalette();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: page, paddingLeft: left, paddingRight: right }]}>
      {subtitle ? <GradientHeader title={title} subtitle={subtitle} /> : <PlainHeader title={title} />}
      <View style={styles.fill}>{children}</View>
      {actions && (
        <View style={[styles.bar, { backgroundColor: card, borderColor: border }]}>
          <View style={styles.actions}>{actions}</View>
        </View>
      )}
    </View>
  );
}

/** Below the status bar, and below the controls in the corner of an iPadOS window. */
function useHeaderTop(): number {
  return useSafeAreaInsets({ cornerAdaptation: "vertical" }).top;
}

const GradientHeader = memo(function GradientHeader({
  title,
  subtitle,
}: {
  readonly title: string;
  readonly subtitle: string;
}): ReactNode {
  return (
    <Gradient name="header" style={[styles.gradientHeader, { marginTop: useHeaderTop() + 8 }]}>
      <AppText type="appTitle" colour="onColour" role="heading">
        {title}
      </AppText>
      <AppText type="facts" colour="onColour">
        {subtitle}
      </AppText>
    </Gradient>
  );
});

const PlainHeader = memo(function PlainHeader({ title }: { readonly title: string }): ReactNode {
  const { t } = useTranslation();
  const { card, border } = usePalette();
  const paddingTop = useHeaderTop() + 6;
  return (
    <View style={[styles.plainHeader, { backgroundColor: card, borderColor: border, paddingTop }]}>
      <IconButton icon={ArrowLeftIcon} colour="text" label={t("common.back")} onPress={goBack} />
      <AppText type="heading" role="heading" centred style={styles.plainTitle}>
        {title}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradientHeader: {
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.header,
    paddingHorizontal: 20,
    paddingVertical: 16,
    gap: 2,
  },
  plainHeader: { flexDirection: "row", alignItems: "center", padding: 6, borderBottomWidth: 1 },
  plainTitle: { flex: 1, marginRight: TOUCH_TARGET },
  bar: { borderTopWidth: StyleSheet.hairlineWidth, paddingHorizontal: GUTTER, paddingVertical: 10 },
  actions: { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center", gap: 8 },
});
