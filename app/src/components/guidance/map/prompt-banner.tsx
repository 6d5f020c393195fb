import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/status/notice";
import { FLOATING_SHADOW, RADIUS, SPACE } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import type { Banner } from "@/services/guidance/announcer";

/** Long enough to take the phone from a pocket, and too short for its distances to go stale. */
const SHOWN_MS = 15_000;

interface Props {
  banners: Banner[];
}

export function PromptBanner({ banners }: Props): ReactElement {
  const { clock } = useServices();
  const [expired, setExpired] = useState<Banner[]>();
  const leftMs = (banners[0]?.time ?? 0) + SHOWN_MS - clock.now().getTime();

  useEffect(() => {
    const timer = setTimeout(() => setExpired(banners), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banners]);

  return (
    <View role="status" aria-live="polite" style={styles.banners}>
      {expired !== banners &&
        leftMs > 0 &&
        banners.map(({ text, tone }, index) => (
          <View key={index} style={styles.banner}>
            <Notice tone={tone} title={text} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { flex: 1, alignItems: "center", gap: SPACE.xs, paddingTop: 2, pointerEvents: "none" },
  banner: { width: "100%", maxWidth: 420, borderRadius: RADIUS, boxShadow: FLOATING_SHADOW },
});
