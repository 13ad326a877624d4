import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/base/AppText";
import { Button } from "@/components/base/Button";
import { ShieldCheckIcon, ZapIcon } from "@/components/base/icons";
import type { Mode } from "@/engine/batch/model";
import { parseTargetMb } from "@/engine/profiles";
import { useIsWide } from "@/hooks/useIsWide";
import { useQueues } from "@/services/batch/queue";
import { requestStart } from "@/services/batch/requestStart";
import { useSettings } from "@/services/settings";
import { formatTarget, joinFacts } from "@/services/ui/formatting";

interface Props {
  readonly mode: Mode;
  readonly disabled: boolean;
  readonly onChangeSettings: () => void;
}

export function StartBar({ mode, disabled, onChangeSettings }: Props): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      {mode === "compress" && !isWide && <ChosenSettings onChangeSettings={onChangeSettings} />}
      <Button
        icon={mode === "clean" ? ShieldCheckIcon : ZapIcon}
        label={t(`queue.${mode}.start`)}
        command="start"
        disabled={disabled}
        onPress={() => requestStart(mode)}
      />
    </>
  );
}

/** In a narrow window the controls stand below the list, so what Start will use is repeated beside it. */
function ChosenSettings({ onChangeSettings }: Pick<Props, "onChangeSettings">): ReactNode {
  const { t } = useTranslation();
  const profile = useSettings((settings) => settings.defaultProfile);
  const targetBytes = parseTargetMb(useQueues((queues) => queues.targetText));
  const target = targetBytes
    ? t("controls.chosenTarget", { target: formatTarget(targetBytes) })
    : t(targetBytes === null ? "controls.noTarget" : "controls.badTarget");
  return (
    <View style={styles.settings}>
      <AppText type="label" colour={targetBytes === undefined ? "error" : "text"}>
        {joinFacts([t(`profiles.${profile}`), target])}
      </AppText>
      <Button look="link" label={t("controls.change")} onPress={onChangeSettings} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link keeps a thumb's height without making the bar as much taller.
  settings: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: -8,
    paddingLeft: 4,
  },
});
