import { useRoute } from "@react-navigation/native";

import { useKeyboard } from "@/services/keyboard/state";

/** The row that the arrow keys have selected on this screen. */
export function useSelectedRowId(): string | undefined {
  const routeKey = useRoute().key;
  return useKeyboard(({ selection }) => selection[routeKey]);
}
