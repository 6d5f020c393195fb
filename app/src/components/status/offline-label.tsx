import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/hooks/offline/useIsOnline";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { IN_THE_ALPS } from "@/utils/format/times";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  query: { dataUpdatedAt: number; error?: unknown };
}

/** Stands beside live data, and shows only while that cannot be refreshed. */
export function OfflineLabel({ query: { dataUpdatedAt, error } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isOnline = useIsOnline();
  if (dataUpdatedAt === 0 || (isOnline && !error)) return null;

  return (
    <View role="status" style={styles.label}>
      <Icon name="cloud-off-outline" size={16} />
      <View style={styles.texts}>
        <Text variant="labelMedium" muted>
          {t("offline.label", { time: format.clock(dataUpdatedAt) })}
        </Text>
        {!isSameDay(dataUpdatedAt, now, IN_THE_ALPS) && (
          <Text variant="bodySmall" muted>
            {format.date(dataUpdatedAt)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexDirection: "row", gap: 6 }, texts: { flexShrink: 1 } });
