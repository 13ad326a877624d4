import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

/** Takes a screen off its stack once what it shows is gone, also when another screen covers it. */
export function useLeaveWhen(isGone: boolean): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!isGone) return;
    navigation.dispatch((stack) => {
      const routes = stack.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
    });
  }, [isGone, key, navigation]);
}
