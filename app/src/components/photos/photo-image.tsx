import { photoAddress, type PhotoSize } from "@gratweg/core/contract/photos";
import { Image } from "expo-image";
import { useAtomValue } from "jotai";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { tokenAtom } from "@/atoms/account/session-atom";
import { Icon } from "@/components/display/icon";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useServices } from "@/hooks/useServices";

export interface ShownPhoto {
  photoId: string;
  /** What it shows, also for screen readers. */
  name: string;
}

interface Props {
  photo: ShownPhoto;
  /** A thumbnail fills its frame, and the full size fits into it. */
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo: { photoId, name }, size, style }: Props): ReactElement {
  const { baseUrl } = useServices().api;
  const token = useAtomValue(tokenAtom);
  const source = useMemo(
    () => ({
      uri: photoAddress(baseUrl, photoId, size),
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [baseUrl, photoId, size, token],
  );
  // A connection that comes back is a new attempt.
  const attempt = `${source.uri} ${useIsConnected()}`;
  const [failed, setFailed] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {failed === attempt ? (
        <Icon name="image-off-outline" size={32} />
      ) : (
        <Image
          source={source}
          accessibilityLabel={name}
          contentFit={size === "full" ? "contain" : "cover"}
          // The disk cache is not encrypted.
          cachePolicy="memory"
          onError={() => setFailed(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
});
