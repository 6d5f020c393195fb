import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TourBar } from "@/components/guidance/tour-bar";
import { AppFrame } from "@/components/layout/app-frame";
import { TabBar } from "@/components/layout/tab-bar";
import { BrokenLinkScreen } from "@/components/status/broken-link-screen";
import { CrashBoundary } from "@/components/status/crash-boundary";
import { CrashScreen } from "@/components/status/crash-screen";
import { hasUsableParams, type OpenedScreen } from "./link-params";
import { SCREENS, TABS } from "./screens";

function screenLayout({ route, children }: { route: OpenedScreen; children: ReactElement }): ReactElement {
  return (
    <View testID={`${route.name} screen`} style={styles.screen}>
      <CrashBoundary fallback={CrashScreen}>{hasUsableParams(route) ? children : <BrokenLinkScreen />}</CrashBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

const Tabs = createBottomTabNavigator({
  screens: TABS,
  screenOptions: { headerShown: false },
  screenLayout,
  tabBar: (props) => (
    <>
      <TourBar />
      <TabBar {...props} />
    </>
  ),
});

export const RootStack = createNativeStackNavigator({
  initialRouteName: "Tabs",
  screens: { Tabs, ...SCREENS },
  screenOptions: { headerShown: false },
  screenLayout,
  layout: ({ children }) => <AppFrame>{children}</AppFrame>,
});

type RootStackType = typeof RootStack;

// This types `useNavigation()` everywhere, with no import of this layer.
declare module "@react-navigation/core" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
