import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Card } from "@/components/base/Card";
import { Control, type ControlProps } from "@/components/base/Control";
import { Glyph, GlyphTile } from "@/components/base/Glyph";
import {
  ChevronRightIcon,
  CircleQuestionMarkIcon,
  HeartIcon,
  type Icon,
  KeyboardIcon,
  LanguagesIcon,
  LockIcon,
} from "@/components/base/icons";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { KeyHint } from "@/components/keyboard/KeyHint";
import { useScreenKeys } from "@/hooks/useScreenKeys";
import { stepFocus } from "@/services/keyboard/focus";
import { useKeyboard } from "@/services/keyboard/state";
import { openScreen } from "@/services/ui/navigation";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const isTablet = useKeyboard((state) => state.isTablet);
  useScreenKeys({ vertical: stepFocus, edge: (direction) => stepFocus(direction * Infinity) });
  return (
    <Page title={t("tabs.more")} subtitle={t("more.subtitle")}>
      <ScrollArea>
        <Card style={styles.group}>
          <Row
            icon={CircleQuestionMarkIcon}
            label={t("more.help")}
            onPress={() => openScreen("Help", { atShortcuts: false })}
          />
          {isTablet && (
            <Row
              icon={KeyboardIcon}
              label={t("more.shortcuts")}
              command="help"
              onPress={() => openScreen("Help", { atShortcuts: true })}
            />
          )}
          <Row
            icon={LanguagesIcon}
            label={t("more.language")}
            onPress={() => openScreen("Language", undefined)}
          />
          <Row icon={HeartIcon} label={t("more.tips")} onPress={() => openScreen("Tips", undefined)} />
          <Row icon={LockIcon} label={t("more.privacy")} onPress={() => openScreen("Privacy", undefined)} />
        </Card>
      </ScrollArea>
    </Page>
  );
}

function Row({ icon, ...control }: ControlProps & { readonly icon: Icon }): ReactNode {
  return (
    <Control {...control} style={styles.row}>
      <GlyphTile icon={icon} tone="brand" size={36} />
      <AppText type="row" style={styles.title}>
        {control.label}
      </AppText>
      <KeyHint command={control.command} />
      <Glyph icon={ChevronRightIcon} colour="supporting" size={18} />
    </Control>
  );
}

const styles = StyleSheet.create({
  group: { padding: 6, gap: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
  title: { flex: 1 },
});
