import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { outboxAtom } from "@/atoms/offline/outbox-atom";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Row } from "../layout/row";

const PADDING = 6;

interface Props {
  onHeight: (height: number) => void;
}

export function ConnectionBanner({ onHeight }: Props): ReactElement {
  const { t } = useTranslation();
  const { fill, text } = useTheme().tones.caution;
  const { top } = useSafeAreaInsets();
  const count = useAtomValue(outboxAtom).length;

  return (
    <Row
      role="status"
      aria-live="polite"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      style={[styles.banner, { backgroundColor: fill, paddingTop: top + PADDING }]}
    >
      <Icon name="cloud-off-outline" size={16} color={text} />
      <Text variant="labelMedium" color={text} style={styles.text}>
        {t("offline.banner")}
        {count > 0 && ` · ${t("offline.waiting", { count })}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: "center", paddingBottom: PADDING, paddingHorizontal: SPACE.lg },
  text: { flexShrink: 1 },
});
