import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useSignInRequests } from "@/hooks/account/useSignInRequests";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { ConnectionBanner } from "../status/connection-banner";
import { SnackbarHost } from "../status/snackbar-host";
import { BannerRoomContext, NO_BANNER } from "./banner-room";

interface Props {
  children: ReactNode;
}

/** What surrounds every screen. Its portal host lies inside the navigator, so that menus can navigate. */
export function AppFrame({ children }: Props): ReactElement {
  useSignInRequests();
  const isOnline = useIsConnected();
  const insets = useSafeAreaInsets();
  // The banner takes the status bar's room, so the screens beneath it must not leave that room again.
  const screenInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [insets, isOnline]);
  const [bannerHeight, setBannerHeight] = useState(0);
  const bannerRoom = useMemo(
    () => (isOnline ? NO_BANNER : { height: bannerHeight, statusBarHeight: insets.top }),
    [isOnline, bannerHeight, insets.top],
  );

  return (
    <View role="main" style={styles.fill}>
      {!isOnline && <ConnectionBanner onHeight={setBannerHeight} />}
      <SafeAreaInsetsContext value={screenInsets}>
        <BannerRoomContext value={bannerRoom}>
          <Portal.Host>{children}</Portal.Host>
        </BannerRoomContext>
      </SafeAreaInsetsContext>
      <SnackbarHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
