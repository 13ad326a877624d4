import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

import { Glyph } from "../base/Glyph";
import { TrashIcon } from "../base/icons";

const REMOVE_DISTANCE = 96;

interface Props {
  readonly onRemove: () => void;
  readonly children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: Props): ReactNode {
  const backgroundColor = usePalette().danger;
  return (
    <Swipeable
      rightThreshold={REMOVE_DISTANCE}
      onSwipeableOpen={onRemove}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor }]}>
          <Glyph icon={TrashIcon} colour="onColour" size={22} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: {
    flex: 1,
    // Or its colour would fringe the card's rounded corners.
    margin: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: 24,
    borderRadius: RADIUS.card,
  },
});
