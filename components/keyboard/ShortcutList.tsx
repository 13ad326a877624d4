import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COMMANDS } from "@/services/keyboard/commands";

import { AppText } from "../base/AppText";
import { Badge } from "../base/Badge";
import { Card } from "../base/Card";
import { Notice } from "../base/Notice";
import { keyCapsOf, ZOOM_KEY_CAPS } from "./KeyHint";

interface Entry {
  readonly title: string;
  readonly caps: readonly string[];
}

export function ShortcutList(): ReactNode {
  const { t } = useTranslation();
  const groups = [...new Set(COMMANDS.map((command) => command.group))];
  const commandsIn = (group: string): Entry[] =>
    COMMANDS.filter((command) => command.group === group).map(({ id }) => ({
      title: t(`shortcuts.commands.${id}`),
      caps: keyCapsOf(id),
    }));
  const moves: Entry[] = [
    { title: t("shortcuts.moves.select"), caps: ["↑", "↓"] },
    { title: t("shortcuts.moves.page"), caps: [t("shortcuts.keys.pageUp"), t("shortcuts.keys.pageDown")] },
    { title: t("shortcuts.moves.edge"), caps: [t("shortcuts.keys.home"), t("shortcuts.keys.end")] },
    { title: t("shortcuts.moves.turn"), caps: ["←", "→"] },
    { title: t("shortcuts.moves.zoom"), caps: ZOOM_KEY_CAPS },
    { title: t("shortcuts.moves.pan"), caps: ["←", "↑", "↓", "→"] },
    { title: t("shortcuts.moves.focus"), caps: [t("shortcuts.keys.tab")] },
    { title: t("shortcuts.moves.press"), caps: [t("shortcuts.keys.enter"), t("shortcuts.keys.space")] },
    { title: t("shortcuts.moves.remove"), caps: [t("shortcuts.keys.delete")] },
    { title: t("shortcuts.moves.escape"), caps: [t("shortcuts.keys.escape")] },
  ];
  return (
    <Card>
      <AppText type="heading" role="heading">
        {t("more.shortcuts")}
      </AppText>
      <View style={styles.columns}>
        {groups.map((group) => (
          <Group key={group} title={t(`shortcuts.groups.${group}`)} entries={commandsIn(group)} />
        ))}
        <Group title={t("shortcuts.groups.moving")} entries={moves} />
      </View>
      <Notice text={t("shortcuts.shareNote")} />
      <Notice text={t("shortcuts.layoutNote")} />
    </Card>
  );
}

function Group({
  title,
  entries,
}: {
  readonly title: string;
  readonly entries: readonly Entry[];
}): ReactNode {
  return (
    <View style={styles.group}>
      <AppText type="label" colour="brand" role="heading">
        {title}
      </AppText>
      {entries.map((entry) => (
        <View key={entry.title} accessible style={styles.entry}>
          <AppText style={styles.title}>{entry.title}</AppText>
          {entry.caps.map((cap) => (
            <Badge key={cap} text={cap} tone="brand" />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", columnGap: 32, rowGap: 16 },
  group: { flexBasis: 260, flexGrow: 1, flexShrink: 1, gap: 6 },
  entry: { flexDirection: "row", alignItems: "center", gap: 4 },
  title: { flex: 1 },
});
