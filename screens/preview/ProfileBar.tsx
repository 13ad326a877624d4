import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/base/Button";
import { Choices } from "@/components/base/Choices";
import { CheckIcon } from "@/components/base/icons";
import { PROFILE_IDS, type ProfileId } from "@/engine/profiles";
import { focusNamed } from "@/services/keyboard/focus";
import { usesKeys } from "@/services/keyboard/state";
import { useSettings } from "@/services/settings";
import { goBack } from "@/services/ui/navigation";

interface Props {
  readonly profileId: ProfileId;
  readonly onChoose: (profileId: ProfileId) => void;
}

/** The profiles are pinned with the button that takes one, so that neither is ever out of sight. */
export function ProfileBar({ profileId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const adopt = (): void => {
    useSettings.setState({ defaultProfile: profileId });
    goBack();
    // On the profile that was taken, where another Return starts nothing.
    if (usesKeys()) focusNamed(t("controls.quality"));
  };
  return (
    <View style={styles.bar}>
      <View style={styles.half}>
        <Choices
          inRow
          label={t("controls.quality")}
          choices={PROFILE_IDS.map((id) => ({ value: id, title: t(`profiles.${id}`) }))}
          chosen={profileId}
          onChoose={onChoose}
        />
      </View>
      <Button icon={CheckIcon} label={t("preview.useProfile")} onPress={adopt} style={styles.half} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: 8, columnGap: 24 },
  half: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
});
