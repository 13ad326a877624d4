import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

/** Two lines of the narrowest row hold this many characters. */
const MAX_WHOLE_LENGTH = 36;
/** Room for "part 12-compressed.pdf", which is where names differ. */
const MIN_END_LENGTH = 22;
const MAX_END_LENGTH = 30;

/** Between two words where that is near, and never inside a character. */
function split(name: string): [start: string, end: string] {
  const characters = [...name.normalize()];
  const latest = characters.length - MIN_END_LENGTH;
  let cut = latest;
  while (cut >= characters.length - MAX_END_LENGTH && !/[ _-]/.test(characters[cut - 1])) cut--;
  if (cut < characters.length - MAX_END_LENGTH) cut = latest;
  // A line drops an ordinary space at its end.
  return [characters.slice(0, cut).join("").replace(/ $/, "\u00a0"), characters.slice(cut).join("")];
}

interface Props extends Pick<ComponentProps<typeof AppText>, "type" | "role"> {
  readonly name: string;
}

/** A name that loses its middle where it does not fit. `ellipsizeMode` cannot: not on two lines, nor in a browser. */
export function LongName({ name, type = "label", role }: Props): ReactNode {
  if ([...name].length <= MAX_WHOLE_LENGTH) {
    return (
      <AppText type={type} role={role}>
        {name}
      </AppText>
    );
  }
  const [start, end] = split(name);
  return (
    <View accessible role={role} style={styles.parts}>
      <AppText type={type} numberOfLines={1}>
        {start}
      </AppText>
      <AppText type={type}>{end}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ parts: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1 } });
