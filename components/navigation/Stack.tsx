import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useIsFocused,
  useNavigationBuilder,
} from "@react-navigation/native";
import { type FunctionComponent, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenStack, ScreenStackItem } from "react-native-screens";

import { FocusLayer } from "../keyboard/FocusLayer";

/** Native transitions and swipe-back, with no navigation package beyond the tabs. */
function Navigator({ children }: { readonly children: ReactNode }): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, {
    children,
  });
  const isTabInFront = useIsFocused();
  const reducesMotion = useReducedMotion();
  const screens = state.routes.map(({ key }, index) => {
    const isInFront = isTabInFront && index === state.index;
    const content = (
      <FocusLayer id={key} isInFront={isInFront}>
        {descriptors[key].render()}
      </FocusLayer>
    );
    if (Platform.OS === "web") {
      // Hidden but still laid out, so that a covered list keeps its place.
      const hidden = { "aria-hidden": !isInFront, inert: !isInFront };
      return (
        <View key={key} {...hidden} style={[StyleSheet.absoluteFill, !isInFront && styles.hidden]}>
          {content}
        </View>
      );
    }
    return (
      <ScreenStackItem
        key={key}
        screenId={key}
        aria-hidden={!isInFront}
        activityState={2}
        headerConfig={{ hidden: true }}
        // From iOS 26 a swipe anywhere would go back, also one that pans a page or moves a slider.
        fullScreenSwipeEnabled={false}
        stackAnimation={reducesMotion ? "none" : "default"}
        onDismissed={({ nativeEvent }) =>
          navigation.dispatch({
            ...StackActions.pop(nativeEvent.dismissCount),
            source: key,
            target: state.key,
          })
        }
        style={StyleSheet.absoluteFill}
      >
        {content}
      </ScreenStackItem>
    );
  });
  return (
    <NavigationContent>
      <ScreenStack style={styles.stack}>{screens}</ScreenStack>
    </NavigationContent>
  );
}

interface StackComponents {
  readonly Navigator: typeof Navigator;
  readonly Screen: FunctionComponent<{ readonly name: string; readonly component: FunctionComponent<never> }>;
}

export const Stack: StackComponents = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({
  stack: { flex: 1 },
  hidden: { visibility: "hidden" } as object,
});
