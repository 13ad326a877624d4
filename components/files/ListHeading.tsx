import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../base/AppText";
import { Button } from "../base/Button";

interface Props {
  readonly text: string;
  readonly clearLabel: string;
  readonly disabled?: boolean;
  readonly onClear: () => unknown;
}

/** A list's count, and the action that empties it. */
export function ListHeading({ text, clearLabel, disabled, onClear }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <AppText type="label" colour="supporting">
        {text}
      </AppText>
      <Button look="dangerLink" label={clearLabel} disabled={disabled} onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", paddingLeft: 8 },
});
