import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { type Tone, TOUCH_TARGET } from "@/constants/theme";
import { type FileItem, type FileStatus, hasCopy, shownName } from "@/engine/batch/model";
import { NearestRow } from "@/hooks/useFocusable";
import { hasUnreadParts } from "@/services/batch/unread";
import { usesKeys } from "@/services/keyboard/state";
import { formatFacts } from "@/services/ui/formatting";
import { guardTap } from "@/services/ui/tapGuard";

import { Badge } from "../base/Badge";
import { useCardStyle } from "../base/Card";
import { FileIcon, FileTextIcon, ImageIcon } from "../base/icons";
import { Notice } from "../base/Notice";
import { RowHeading } from "../base/RowHeading";

const STATUS_TONES: Record<FileStatus, Tone> = {
  queued: "neutral",
  rejected: "error",
  processing: "brand",
  done: "success",
  targetMissed: "warning",
  skipped: "warning",
  failed: "error",
  cancelled: "neutral",
};

interface Props {
  readonly item: FileItem;
  /** In place of the type, size and page count. */
  readonly facts?: string;
  /** In place of the status. */
  readonly badge?: string;
  /** At the top right. */
  readonly corner?: ReactNode;
  /** Beside the badge. */
  readonly action?: ReactNode;
  /** Lets a finger press the whole card. Keys and screen readers use `action`, which does the same. */
  readonly onPress?: () => void;
  readonly children?: ReactNode;
}

export function FileCard(props: Props): ReactNode {
  const { item, facts = formatFacts(item), badge, corner, action, onPress, children } = props;
  const card = useCardStyle();
  const { t } = useTranslation();
  const focusRow = useContext(NearestRow);
  const tap = (): void => {
    if (usesKeys()) focusRow?.();
    onPress?.();
  };
  const tone = item.status === "done" && hasUnreadParts(item) ? "warning" : STATUS_TONES[item.status];
  const isPdf = item.kind === "pdf";
  const icon = isPdf ? FileTextIcon : item.kind ? ImageIcon : FileIcon;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      role="group"
      aria-label={item.name}
      onPress={onPress ? guardTap(tap) : tap}
      style={[card, styles.card]}
    >
      <View style={styles.top}>
        <RowHeading
          icon={icon}
          tone={isPdf ? "error" : item.kind ? "brand" : "neutral"}
          title={shownName(item)}
          facts={[facts]}
        />
        {corner}
      </View>
      <View style={styles.status}>
        <Badge text={badge ?? t(`statuses.${item.status}`)} tone={tone} />
        <View style={styles.action}>{action}</View>
      </View>
      {item.reason && (
        <Notice text={t(`reasons.${item.reason}`)} tone={item.status === "skipped" ? "warning" : "error"} />
      )}
      {item.status === "failed" && !hasCopy(item) && <Notice text={t("queue.addAgain")} />}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingTop: 8, gap: 8 },
  top: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET, marginRight: -4 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  // The button keeps a thumb's height without making the row taller.
  action: { flexDirection: "row", flexWrap: "wrap", marginVertical: -8, marginRight: -4, flexShrink: 1 },
});
