import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIDE_PANEL_WIDTH } from "@/constants/theme";
import { useIsWide } from "@/hooks/useIsWide";

import { RowList, type RowListProps } from "./RowList";
import { ScrollArea } from "./ScrollArea";

interface Props<Row> extends Omit<RowListProps<Row>, "footer"> {
  readonly panel: ReactNode;
  /** Where the panel goes in a narrow window. In a wide one it stands beside the list. */
  readonly panelPlace: "header" | "footer";
}

export function ListWithPanel<Row>({ panel, panelPlace, ...list }: Props<Row>): ReactNode {
  const isWide = useIsWide();
  const inList = isWide ? {} : { [panelPlace]: <View style={styles.panel}>{panel}</View> };
  return (
    <View style={styles.columns}>
      <RowList {...list} {...inList} />
      {isWide && (
        <View style={styles.side}>
          <ScrollArea isSidePanel>{panel}</ScrollArea>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  side: { width: SIDE_PANEL_WIDTH },
  panel: { gap: 10 },
});
