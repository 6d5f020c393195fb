import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { SnackbarHost } from "../status/snackbar-host";

interface Props {
  children: ReactNode;
}

/** What surrounds every screen. Its portal host lies inside the navigator, so that menus can navigate. */
export function AppFrame({ children }: Props): ReactElement {
  return (
    <View role="main" style={styles.fill}>
      <Portal.Host>{children}</Portal.Host>
      <SnackbarHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
