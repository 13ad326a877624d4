import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Badge } from "@/components/base/Badge";
import { Card } from "@/components/base/Card";
import { Choices } from "@/components/base/Choices";
import { Field } from "@/components/base/Field";
import { Notice } from "@/components/base/Notice";
import { CATEGORIES } from "@/engine/format";
import { parseTargetMb, PROFILE_IDS } from "@/engine/profiles";
import { useQueues } from "@/services/batch/queue";
import { useSettings } from "@/services/settings";
import { describeValidTarget } from "@/services/ui/formatting";

function Section({ title, children }: { readonly title: string; readonly children: ReactNode }): ReactNode {
  return (
    <Card>
      <AppText type="button" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

export const CompressPanel = memo(function CompressPanel(): ReactNode {
  const { t } = useTranslation();
  const profile = useSettings((settings) => settings.defaultProfile);
  const targetText = useQueues((queues) => queues.targetText);
  const targetBytes = parseTargetMb(targetText);
  return (
    <>
      <Section title={t("controls.quality")}>
        <Choices
          label={t("controls.quality")}
          choices={PROFILE_IDS.map((id) => ({
            value: id,
            title: t(`profiles.${id}`),
            hint: t(`profiles.hints.${id}`),
          }))}
          chosen={profile}
          onChoose={(defaultProfile) => useSettings.setState({ defaultProfile })}
        />
        <Notice text={t("controls.readabilityWarning")} />
      </Section>
      <Section title={t("controls.target")}>
        <Field
          label={t("controls.target")}
          placeholder={t("controls.targetPlaceholder")}
          inputMode="decimal"
          maxLength={10}
          value={targetText}
          onChangeText={(text) => useQueues.setState({ targetText: text })}
          isInvalid={targetBytes === undefined}
        />
        {targetBytes === undefined ? (
          <Notice tone="error" text={describeValidTarget()} />
        ) : (
          <Notice tone={targetBytes ? "warning" : "neutral"} text={t("controls.targetWarning")} />
        )}
      </Section>
    </>
  );
});

export const CleanPanel = memo(function CleanPanel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("controls.cleanTitle")}>
      <View style={styles.categories}>
        {CATEGORIES.map((category) => (
          <Badge key={category} text={t(`metadata.categories.${category}`)} tone="metadata" />
        ))}
      </View>
      <Notice text={t("controls.cleanHint")} />
      <Notice text={t("metadata.nameStays")} />
    </Section>
  );
});

const styles = StyleSheet.create({ categories: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
