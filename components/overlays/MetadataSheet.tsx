import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from "@gorhom/bottom-sheet";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, READING_WIDTH } from "@/constants/theme";
import { type FileItem, hasResult, type MetadataFinding, shownName } from "@/engine/batch/model";
import { usePalette } from "@/hooks/usePalette";
import { useScreenKeys } from "@/hooks/useScreenKeys";
import { type ScrollNode, useScroller } from "@/hooks/useScroller";
import { hasUnreadParts } from "@/services/batch/unread";
import { showSheet } from "@/services/ui/overlays";

import { AppText } from "../base/AppText";
import { Badge } from "../base/Badge";
import { IconButton } from "../base/Button";
import { XIcon } from "../base/icons";
import { LongName } from "../base/LongName";
import { Notice } from "../base/Notice";
import { FileNotes } from "../files/FileNotes";
import { Scrim } from "./Scrim";

const close = (): void => showSheet(null);

export function MetadataSheet({ item }: { readonly item: FileItem }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<BottomSheetScrollViewMethods & ScrollNode>(null);
  useScreenKeys(useScroller(() => scrollView.current).keys);
  const name = shownName(item);
  const { height } = useWindowDimensions();
  const [firstHeight] = useState(height);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={name}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <Scrim />
      <BottomSheet
        // Its place is counted from the top, so a sheet that missed a resize would lie below the window.
        key={height}
        animateOnMount={height === firstHeight}
        enablePanDownToClose
        onClose={close}
        topInset={insets.top + 24}
        // By default it is one "adjustable" element, which hides its content from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
      >
        <BottomSheetScrollView
          ref={scrollView}
          stickyHeaderIndices={[0]}
          style={[styles.sheet, { backgroundColor: palette.card }]}
        >
          {/* It stays in place, so that scrolling never hides the focus. */}
          <View style={[styles.content, { backgroundColor: palette.card }]}>
            <View style={[styles.handle, { backgroundColor: palette.border }]} />
            <View style={styles.line}>
              <LongName type="title" role="heading" name={name} />
              <IconButton icon={XIcon} label={t("common.close")} isDefault onPress={close} />
            </View>
          </View>
          <View style={[styles.content, { paddingBottom: insets.bottom + 24 }]}>
            {hasUnreadParts(item) && <Notice tone="warning" text={t("unread.sheet")} />}
            <View
              style={[styles.findings, { backgroundColor: palette.inset, borderColor: palette.metadata }]}
            >
              {item.findings.map((finding) => (
                <Finding key={finding.category} finding={finding} isPartial={hasUnreadParts(item)} />
              ))}
            </View>
            <AppText type="label" role="heading">
              {t("metadata.safety")}
            </AppText>
            {item.isSigned && !hasResult(item) && <Notice tone="warning" text={t("metadata.signed")} />}
            <FileNotes notes={item.notes} keptAttachments={item.keptAttachments} />
            <Notice text={t("metadata.nameStays")} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const BADGES = {
  present: { text: "metadata.present", tone: "warning" },
  hidden: { text: "metadata.hidden", tone: "warning" },
  absent: { text: "metadata.absent", tone: "neutral" },
  removed: { text: "metadata.removed", tone: "success" },
} as const;

const PARTIAL_BADGES = {
  ...BADGES,
  absent: { text: "unread.absent", tone: "neutral" },
  removed: { text: "unread.removed", tone: "warning" },
} as const;

interface FindingProps {
  readonly finding: MetadataFinding;
  /** It holds only for the parts of the file that were read. */
  readonly isPartial: boolean;
}

function Finding({ finding: { category, present, removed, note }, isPartial }: FindingProps): ReactNode {
  const { t } = useTranslation();
  const found = note === "locationHidden" ? "hidden" : "present";
  const state = removed ? "removed" : present ? found : "absent";
  const { text, tone } = (isPartial ? PARTIAL_BADGES : BADGES)[state];
  return (
    <View accessible testID={`finding-${category}`} style={styles.line}>
      <AppText type="label">{t(`metadata.categories.${category}`)}</AppText>
      <Badge text={t(text)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { paddingHorizontal: 20, paddingTop: 10, gap: 10 },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: "center" },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  findings: { borderRadius: RADIUS.control, borderLeftWidth: 3, padding: 14, gap: 12 },
});
